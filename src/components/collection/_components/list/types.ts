import type { ItemListing, Query } from "@/lib/archive";

export interface ListProps {
  query: Query;
  /** The items that match `query`. */
  items: ItemListing;
}
