import { CONDITIONS, type Condition, type ItemType } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Chip, Chips, Column, Text } from "@/ui";

const THREE_COLUMN_MIN_WIDTH = 360;

interface Props {
  value: Condition | null;
  /** Receives null when the selected condition is tapped again. */
  onChange(condition: Condition | null): void;
  /** Selects the wording of the description. Omit for mixed types. */
  type?: ItemType;
}

export function ConditionPicker({ value, onChange, type }: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < THREE_COLUMN_MIN_WIDTH * fontScale;
  const label = t("common.fields.condition");
  const describeCondition = (condition: Condition) =>
    t(`item.condition.${type ?? "any"}.${condition}`);
  return (
    <Column gap="none">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Chips role="radiogroup" label={label}>
        {CONDITIONS.map((condition) => (
          <Chip
            key={condition}
            label={t(`common.conditions.${condition}`)}
            accessibilityHint={describeCondition(condition)}
            selected={condition === value}
            onPress={() => onChange(condition === value ? null : condition)}
            style={isNarrow ? styles.twoPerRow : styles.threePerRow}
          />
        ))}
      </Chips>
      <Text variant="caption" color="muted">
        {value ? describeCondition(value) : t("item.condition.prompt")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  twoPerRow: { flexBasis: "45%", flexGrow: 1 },
  threePerRow: { minWidth: "26%", flexGrow: 1 },
});
