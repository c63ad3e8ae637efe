import type { Item } from "@rafta/core/records";
import { ConditionPill, WishlistPill } from "@/components/shelf";
import { Card, Pill, Row, Text } from "@/ui";
import { Prices } from "./Prices";

export function Overview({ item }: { item: Item }) {
  const isOnWishlist = item.status === "wishlist";
  return (
    <Card>
      <Text selectable role="heading" aria-level={2} variant="title">
        {item.title}
      </Text>
      {(isOnWishlist || item.condition !== null || item.tags.length > 0) && (
        <Row wrap>
          {isOnWishlist && <WishlistPill />}
          {item.condition && <ConditionPill condition={item.condition} />}
          {item.tags.map((tag) => (
            <Pill key={tag} icon="pricetag-outline" label={tag} />
          ))}
        </Row>
      )}
      <Prices item={item} />
    </Card>
  );
}
