import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, Chips, type IconName } from "@/ui";

interface Props {
  suggestions: readonly string[];
  icon?: IconName;
  onSelect(suggestion: string): void;
}

export function SuggestionChips({ suggestions, icon, onSelect }: Props) {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <Chips scroll label={t("item.suggestions")}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          icon={icon}
          onPress={() => onSelect(suggestion)}
          style={styles.chip}
        />
      ))}
    </Chips>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 240 } });
