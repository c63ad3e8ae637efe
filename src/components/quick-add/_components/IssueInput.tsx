import { ITEM_LIMITS } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Chip, Row, Text, TextField } from "@/ui";
import { useTrayActions } from "../_hooks/useTrayActions";
import type { PlannedRow } from "../_lib/planBatch";

/** Asks for the issue of a row whose code identifies only the series. */
export function IssueInput({ plannedRow }: { plannedRow: PlannedRow }) {
  const { t } = useTranslation();
  const { editRow } = useTrayActions();
  const { row, chips } = plannedRow;
  const suggestedIssue = chips.find(
    ({ field }) => field === "issueNumber",
  )?.value;
  return (
    <Row style={styles.row}>
      <Text aria-hidden variant="label">
        {t("common.fields.issueNumber")}
      </Text>
      <TextField
        hideLabel
        label={t("common.fields.issueNumber")}
        placeholder={t("quickAdd.issuePlaceholder")}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={ITEM_LIMITS.line}
        value={row.edits.number ?? ""}
        onChangeText={(number) => editRow(row, { number })}
        style={styles.field}
      />
      {suggestedIssue && !row.edits.number ? (
        <Chip
          label={`#${suggestedIssue}`}
          onPress={() => editRow(row, { number: suggestedIssue })}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.xs, gap: space.md },
  field: { flex: 1 },
});
