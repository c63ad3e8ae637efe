import { useTranslation } from "react-i18next";
import { radius, space, themedStyles } from "@/theme";
import { Column, Icon, Text, Touchable } from "@/ui";

/** The Add tab's primary action. */
export function ScanTile({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t("scanner.title")}
      accessibilityHint={t("quickAdd.add.scanDetail")}
      onPress={onPress}
      style={useStyles().tile}
    >
      <Icon name="barcode-outline" size={36} color="onFill" />
      <Column grow gap="none">
        <Text variant="heading" color="onFill">
          {t("scanner.title")}
        </Text>
        <Text variant="small" color="onFill">
          {t("quickAdd.add.scanDetail")}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="onFill" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
    boxShadow: shadow,
  },
}));
