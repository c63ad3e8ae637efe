import type { Item } from "@rafta/core/records";
import { PagedList } from "@/ui";
import { RowCard } from "./RowCard";
import type { ListProps } from "./types";

function renderRowCard({ item }: { item: Item }) {
  return <RowCard item={item} />;
}

export function RowList({ query, items }: ListProps) {
  return <PagedList rows={items} resetKey={query} renderItem={renderRowCard} />;
}
