import { formatCode } from "@rafta/core/codes";
import { TYPE_LAYOUTS } from "@rafta/core/item";
import type { Item } from "@rafta/core/records";
import { StyleSheet } from "react-native";
import { formatDate } from "@/i18n/dateTime";
import { space } from "@/theme";
import { Column, Row, Section, Text } from "@/ui";
import { useLocale } from "../../_hooks/useLocale";
import { formatFieldText } from "../../_lib/formValues";
import { SourceCredit } from "../SourceCredit";

export function Facts({ item }: { item: Item }) {
  const { t, language } = useLocale();
  const fieldNames = [
    ...TYPE_LAYOUTS[item.type].fields,
    "releaseDate",
    "quantity",
  ] as const;
  const facts = [
    ...fieldNames.map((name) => ({
      label: t(`common.fields.${name}`),
      value: formatFieldText(item, name, language),
    })),
    {
      label: t("item.detail.addedOn"),
      value: formatDate(item.createdAt, language),
    },
    { label: t("common.fields.code"), value: formatCode(item.code ?? "") },
  ].filter(({ value }) => value !== "");
  return (
    <Section title={t("item.sections.details")}>
      <Row wrap top gap="none" style={styles.grid}>
        {facts.map(({ label, value }) => (
          <Column key={label} accessible gap="none" style={styles.fact}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Column>
        ))}
      </Row>
      <SourceCredit source={item.lookupSource} />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.md },
  fact: { minWidth: "50%", maxWidth: "100%", paddingRight: space.sm },
});
