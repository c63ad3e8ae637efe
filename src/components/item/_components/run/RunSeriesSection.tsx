import { TYPE_LAYOUTS } from "@rafta/core/item";
import { RUN_LIMIT } from "@rafta/core/numbering";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { Card, TextField } from "@/ui";
import type { RunForm } from "../../_hooks/useRunForm";
import { listSeriesMakers } from "../../_lib/listSeriesMakers";
import { NUMBERED_TYPES } from "../../_lib/run";
import { SuggestingInput } from "../inputs/SuggestingInput";
import { TypePicker } from "../inputs/TypePicker";

export function RunSeriesSection({ form }: { form: RunForm }) {
  const { t } = useTranslation();
  const archive = useArchive();
  const { values, updateValues, focusInput, getInputProps } = form;
  const { type } = values;
  const layout = TYPE_LAYOUTS[type];

  function fillEmptyMaker(seriesName: string) {
    const [maker] = listSeriesMakers(archive, type, seriesName);
    if (maker && values.maker === "") updateValues({ maker });
  }

  return (
    <Card>
      <TypePicker
        types={NUMBERED_TYPES}
        value={type}
        onChange={(nextType) => updateValues({ type: nextType })}
      />
      <SuggestingInput
        {...getInputProps("seriesName")}
        field={layout.series}
        type={type}
        value={values.seriesName}
        autoFocus={values.seriesName === ""}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(seriesName) => updateValues({ seriesName })}
        onSelectSuggestion={fillEmptyMaker}
        onSubmitEditing={() => focusInput("numbers")}
      />
      <TextField
        {...getInputProps("numbers")}
        label={t("item.run.numbers")}
        placeholder={type === "card" ? "001-045, 052" : "1-20, 25"}
        hint={t("item.run.numbersHint", { limit: RUN_LIMIT })}
        value={values.numbers}
        autoFocus={values.seriesName !== ""}
        autoComplete="off"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(numbers) => updateValues({ numbers })}
        onSubmitEditing={() => focusInput(layout.maker ? "maker" : "price")}
      />
      {layout.maker && (
        <SuggestingInput
          {...getInputProps("maker")}
          field={layout.maker}
          type={type}
          value={values.maker}
          pinnedSuggestions={listSeriesMakers(archive, type, values.seriesName)}
          enterKeyHint="done"
          onChangeText={(maker) => updateValues({ maker })}
        />
      )}
    </Card>
  );
}
