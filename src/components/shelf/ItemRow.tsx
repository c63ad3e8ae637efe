import type { ItemFields } from "@rafta/core/item";
import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { Touchable, type TouchableProps } from "@/ui";
import { ItemSummary } from "./ItemSummary";

interface Props extends Omit<TouchableProps, "children" | "style"> {
  item: ItemFields;
  /** In place of the price and condition. */
  children?: ReactNode;
  /** A control of its own at the right, outside the row's. */
  end?: ReactNode;
}

/** An item's card in a list. */
export function ItemRow({ item, children, end, ...touch }: Props) {
  const styles = useStyles();
  const summary = <ItemSummary item={item}>{children}</ItemSummary>;
  return (
    <View testID="item-card" style={styles.card}>
      {touch.onPress ? (
        <Touchable {...touch} style={styles.body}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.body}>{summary}</View>
      )}
      {end}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: space.sm,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  body: { flex: 1, padding: space.sm, borderRadius: radius.card },
}));
