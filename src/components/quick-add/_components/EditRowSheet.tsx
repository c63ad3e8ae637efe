import { formatCode } from "@rafta/core/codes";
import { ITEM_LIMITS, ITEM_TYPES, TYPE_LAYOUTS } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { SuggestingInput } from "@/components/item";
import { TYPE_ICONS } from "@/components/shelf";
import { asVolume } from "@/lib/lookup";
import { Button, Chip, Chips, Column, Sheet, TextField } from "@/ui";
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
  const seriesChips = fields[layout.series]
    ? []
    : chips.filter(({ field }) => field === layout.series);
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
      <Chips role="radiogroup" label={t("common.fields.type")}>
        {ITEM_TYPES.map((type) => (
          <Chip
            key={type}
            icon={TYPE_ICONS[type]}
            label={t(`common.types.${type}`)}
            selected={type === fields.type}
            onPress={() => editRow(row, { type })}
          />
        ))}
      </Chips>
      <Column gap="none">
        <SuggestingInput
          field={layout.series}
          type={fields.type}
          maxLength={ITEM_LIMITS.line}
          value={edits.series ?? fields[layout.series] ?? ""}
          onChangeText={(series) => editRow(row, { series })}
        />
        {seriesChips.length > 0 && (
          <Chips label={t("quickAdd.badges.suggested")}>
            {seriesChips.map(({ value }) => (
              <Chip
                key={value}
                icon="bulb-outline"
                label={value}
                onPress={() => editRow(row, { series: value })}
              />
            ))}
          </Chips>
        )}
      </Column>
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
          onChangeText={(maker) => editRow(row, { maker })}
        />
      )}
    </Sheet>
  );
}
