export { NewItemScreen as default } from "@/components/item";
