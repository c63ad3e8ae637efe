import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, themedStyles } from "@/theme";
import { Icon, Text, Touchable } from "@/ui";

const TABS = [
  { route: "index", label: "collection", icon: "library" },
  { route: "wishlist", label: "wishlist", icon: "heart" },
  { route: "add", label: "add", icon: "add" },
  { route: "stats", label: "stats", icon: "stats-chart" },
  { route: "more", label: "more", icon: "ellipsis-horizontal-circle" },
] as const;

export function TabBar({
  current,
  onChoose,
}: {
  current: string | undefined;
  onChoose(route: string): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const selected = route === current;
          const name = t(`common.tabs.${label}`);
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={() => onChoose(route)}
              style={[
                styles.tab,
                route === "add" ? styles.centre : styles.side,
              ]}
            >
              {route === "add" ? (
                <View style={styles.disc}>
                  <Icon name={icon} size={28} color="onFill" />
                </View>
              ) : (
                <>
                  <Icon
                    name={selected ? icon : `${icon}-outline`}
                    size={24}
                    color={selected ? "brand" : "muted"}
                  />
                  <Text
                    variant="caption"
                    color={selected ? "accent" : "muted"}
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={styles.label}
                  >
                    {name}
                  </Text>
                </>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: {
    width: "100%",
    maxWidth: size.column,
    height: size.tabBar,
    flexDirection: "row",
  },
  tab: { alignItems: "center", justifyContent: "center" },
  side: { flex: 1 },
  centre: { width: "16%" },
  disc: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  label: { fontSize: 11 },
}));
