export { EditItemScreen as default } from "@/components/item";
