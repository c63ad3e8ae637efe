import { STATUSES, type Status } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, size, space, themedStyles } from "@/theme";
import { Text, Touchable } from "@/ui";

interface Props {
  value: Status;
  onChange(status: Status): void;
}

/** A segmented control on the header that selects the list to add to. */
export function StatusSwitch({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t("common.fields.status")}
      style={styles.track}
    >
      {STATUSES.map((status) => (
        <Touchable
          key={status}
          role="radio"
          aria-checked={status === value}
          onPress={() => onChange(status)}
          style={[styles.segment, status === value && styles.selected]}
        >
          <Text
            center
            variant="label"
            color={status === value ? "accent" : "onFill"}
            maxFontSizeMultiplier={1.4}
          >
            {t(`quickAdd.add.status.${status}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    borderRadius: radius.tile,
    backgroundColor: colors.shadow,
  },
  segment: {
    flex: 1,
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.card },
}));
