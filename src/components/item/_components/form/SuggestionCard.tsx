import type { ItemFields } from "@rafta/core/item";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, Card, Column, Icon, Row, Text } from "@/ui";
import { useItemForm } from "../../_hooks/useItemForm";
import { useLocale } from "../../_hooks/useLocale";
import { TEXT_FIELDS, type FormValues } from "../../_lib/formValues";
import { getChanges } from "../../_lib/getChanges";
import { prefillFields } from "../../_lib/prefill";

interface Props {
  fields: Partial<ItemFields>;
  onAccept(fields: Partial<ItemFields>): void;
}

/** Offers the inferred `fields`. Lists only what would change, and hides when nothing would. */
export function SuggestionCard({ fields, onAccept }: Props) {
  const { t, language } = useLocale();
  const { form } = useItemForm();
  const values = useWatch({
    control: form.control,
    compute: (current: FormValues) => ({ ...current }),
  });
  const changes = getChanges(values, prefillFields(values, fields, language));
  const changedFields = TEXT_FIELDS.filter((name) => name in changes);
  if (changedFields.length === 0) return null;
  return (
    <Card>
      <Row>
        <Icon name="sparkles" size={18} color="brand" />
        <Text grow role="heading" aria-level={2} variant="label">
          {t("item.lookup.suggestion")}
        </Text>
      </Row>
      <Column gap="xs">
        {changedFields.map((name) => (
          <Row key={name} top>
            <Text grow variant="small" color="muted">
              {t(`common.fields.${name}`)}
            </Text>
            <Text variant="label" style={styles.value}>
              {changes[name]}
            </Text>
          </Row>
        ))}
      </Column>
      <Button
        label={t("item.lookup.useSuggestion")}
        onPress={() => onAccept(fields)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ value: { flex: 2 } });
