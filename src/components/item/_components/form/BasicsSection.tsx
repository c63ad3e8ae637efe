import { ITEM_TYPES, TYPE_LAYOUTS } from "@rafta/core/item";
import { Section, TextField } from "@/ui";
import type { FormLookup } from "../../_hooks/useFormLookup";
import { useFormValue, useItemForm } from "../../_hooks/useItemForm";
import { useLocale } from "../../_hooks/useLocale";
import { useTextInputProps } from "../../_hooks/useTextInputProps";
import { selectType } from "../../_lib/formUpdates";
import { TypePicker } from "../inputs/TypePicker";
import { TypeFieldInput } from "./TypeFieldInput";

function TitleInput() {
  const { t } = useLocale();
  const [type] = useFormValue("type");
  return (
    <TextField
      {...useTextInputProps("title")}
      placeholder={t(`item.form.titlePlaceholder.${type}`)}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function BasicsSection({ lookup }: { lookup: FormLookup }) {
  const { t, language } = useLocale();
  const { updateValues } = useItemForm();
  const [type] = useFormValue("type");
  return (
    <Section title={t("item.sections.basics")}>
      <TypePicker
        types={ITEM_TYPES}
        value={type}
        onChange={(nextType) =>
          updateValues((values) => selectType(values, nextType, language))
        }
      />
      <TitleInput />
      {TYPE_LAYOUTS[type].fields.map((name) => (
        <TypeFieldInput key={name} name={name} type={type} lookup={lookup} />
      ))}
    </Section>
  );
}
