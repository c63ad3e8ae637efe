import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CurrencySheet } from "@/components/shelf";
import { radius, size, space, themedStyles } from "@/theme";
import { Column, Icon, Row, Text, Touchable } from "@/ui";

interface Props {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("common.fields.currency");
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: value }}
        onPress={() => setIsOpen(true)}
        style={styles.select}
      >
        <Row style={styles.content}>
          <Text grow>{value}</Text>
          <Icon name="chevron-down" size={18} />
        </Row>
      </Touchable>
      {isOpen && (
        <CurrencySheet
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  select: {
    minWidth: 96,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  content: { minHeight: size.touch, paddingHorizontal: space.md },
}));
