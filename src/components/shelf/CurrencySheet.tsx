import { CURRENCIES, formatMoney } from "@rafta/core/money";
import { fold } from "@rafta/core/text";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "@/i18n";
import { space } from "@/theme";
import { Choice, PagedList, SearchField, Sheet, Text } from "@/ui";

/** Listed first, and by name. Hermes cannot name the others. */
const COMMON = ["TRY", "USD", "EUR", "GBP", "JPY"] as const;

interface Props {
  value: string | null;
  onPick(currency: string): void;
  onClose(): void;
}

export function CurrencySheet({ value, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState("");
  const rows = useMemo(() => {
    const labels = new Map<string, string>(
      COMMON.map((code) => [
        code,
        `${code} · ${t(`common.currencies.${code}`)}`,
      ]),
    );
    return [...new Set([value ?? COMMON[0], ...COMMON, ...CURRENCIES])]
      .map((code) => ({ code, label: labels.get(code) ?? code }))
      .filter(({ label }) => fold(label).includes(fold(typed.trim())));
  }, [t, typed, value]);
  return (
    <Sheet fixed title={t("common.fields.currency")} onClose={onClose}>
      <View style={styles.search}>
        <SearchField value={typed} onChange={setTyped} />
      </View>
      <PagedList
        rows={rows}
        resetKey={typed}
        ListEmptyComponent={<Text color="muted">{t("common.noCurrency")}</Text>}
        renderItem={({ item: { code, label } }) => (
          <Choice
            kind="radio"
            label={label}
            detail={formatMoney("1250.00", code, language)}
            checked={code === value}
            onChange={() => {
              onClose();
              onPick(code);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { padding: space.lg, paddingBottom: 0 },
});
