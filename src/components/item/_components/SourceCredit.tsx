import { SOURCE_CREDITS } from "@rafta/core/lookup";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size } from "@/theme";
import { openWebPage, Text, Touchable } from "@/ui";

/** Links to the catalogue named by `source`. Renders nothing if it needs no credit. */
export function SourceCredit({ source }: { source: string | null }) {
  const { t } = useTranslation();
  const credit = source === null ? undefined : SOURCE_CREDITS[source];
  if (!credit?.url) return null;
  return (
    <Touchable
      role="link"
      onPress={() => openWebPage(credit.url)}
      style={styles.link}
    >
      <Text variant="caption" color="muted" style={styles.label}>
        {t("item.lookup.credit", {
          name: credit.name,
          licence: credit.licence,
        })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touch, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
