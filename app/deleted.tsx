export { DeletedItemsScreen as default } from "@/components/collection";
