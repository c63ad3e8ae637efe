export { CollectionScreen } from "./CollectionScreen";
export { DeletedItemsScreen } from "./DeletedItemsScreen";
export { TagsScreen } from "./TagsScreen";
