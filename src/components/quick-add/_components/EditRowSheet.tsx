import { formatCode } from "@rafta/core/codes";
import {
  ITEM_LIMITS,
  ITEM_TYPES,
  TYPE_LAYOUTS,
  type TypeField,
} from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { SuggestingInput, TypePicker } from "@/components/item";
import { asVolume } from "@/lib/lookup";
import { Button, Sheet, TextField } from "@/ui";
import { useBatchPlan } from "../_hooks/useBatchPlan";
import { useTrayActions } from "../_hooks/useTrayActions";

interface Props {
  rowId: string;
  onClose(): void;
}

/** Edits a tray row in place, so closing the sheet or the app loses no input. */
export function EditRowSheet({ rowId, onClose }: Props) {
  const { t } = useTranslation();
  const { editRow } = useTrayActions();
  const plannedRow = useBatchPlan().plan.rows.find(
    ({ row }) => row.id === rowId,
  );
  if (!plannedRow) return null;

  const { row, fields, chips } = plannedRow;
  const { edits } = row;
  const layout = TYPE_LAYOUTS[fields.type];
  const listInferredValues = (name: TypeField) =>
    chips
      .filter(({ field }) => field === name && !fields[name])
      .map(({ value }) => value);
  const numberText = edits.number?.trim() ?? "";
  const isVolumeInvalid =
    layout.number === "volume" &&
    numberText !== "" &&
    asVolume(numberText) === null;

  return (
    <Sheet
      title={formatCode(row.code)}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <TextField
        label={t("common.fields.title")}
        autoFocus={fields.title === ""}
        maxLength={ITEM_LIMITS.title}
        placeholder={fields.title}
        value={edits.title ?? fields.title}
        onChangeText={(title) => editRow(row, { title })}
        enterKeyHint="done"
        onSubmitEditing={onClose}
      />
      <TypePicker
        types={ITEM_TYPES}
        value={fields.type}
        onChange={(type) => editRow(row, { type })}
      />
      <SuggestingInput
        field={layout.series}
        type={fields.type}
        maxLength={ITEM_LIMITS.line}
        value={edits.series ?? fields[layout.series] ?? ""}
        pinnedSuggestions={listInferredValues(layout.series)}
        onChangeText={(series) => editRow(row, { series })}
      />
      {layout.number && (
        <TextField
          label={t(`common.fields.${layout.number}`)}
          inputMode={layout.number === "volume" ? "numeric" : "text"}
          maxLength={ITEM_LIMITS.line}
          warning={isVolumeInvalid ? t("quickAdd.volumeWarning") : undefined}
          value={edits.number ?? fields[layout.number]?.toString() ?? ""}
          onChangeText={(number) => editRow(row, { number })}
        />
      )}
      {layout.maker && (
        <SuggestingInput
          field={layout.maker}
          type={fields.type}
          maxLength={ITEM_LIMITS.line}
          value={edits.maker ?? fields[layout.maker] ?? ""}
          pinnedSuggestions={listInferredValues(layout.maker)}
          onChangeText={(maker) => editRow(row, { maker })}
        />
      )}
    </Sheet>
  );
}
