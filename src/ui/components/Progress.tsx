import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { radius, space, themedStyles, useTheme } from "@/theme";

export function Spinner({ fill }: { fill?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size={fill ? "large" : "small"}
      color={useTheme().colors.brand}
      style={fill && styles.fill}
    />
  );
}

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View
        style={[styles.bar, { width: `${total ? (100 * done) / total : 0}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flexGrow: 1, padding: space.xxl },
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
    overflow: "hidden",
  },
  bar: { height: "100%", backgroundColor: colors.brand },
}));
