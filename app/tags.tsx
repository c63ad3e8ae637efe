export { TagsScreen as default } from "@/components/collection";
