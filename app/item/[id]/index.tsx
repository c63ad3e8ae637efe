export { ItemDetailScreen as default } from "@/components/item";
