import { ITEM_LIMITS } from "@rafta/core/item";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Section, TextField } from "@/ui";
import { useItemForm } from "../../_hooks/useItemForm";
import { useTextInputProps } from "../../_hooks/useTextInputProps";
import { TagInput } from "../inputs/TagInput";

const COUNTER_THRESHOLD = ITEM_LIMITS.notes * 0.9;

function FormTagInput() {
  const { form, updateValues, focusNextInput } = useItemForm();
  const {
    field: { ref, value },
  } = useController({ control: form.control, name: "tags" });
  return (
    <TagInput
      ref={ref}
      value={value}
      onChange={(tags) => updateValues((values) => ({ ...values, tags }))}
      onSubmitEmpty={() => focusNextInput("tags")}
    />
  );
}

function NotesInput() {
  const { t } = useTranslation();
  const inputProps = useTextInputProps("notes");
  const count = inputProps.value.length;
  return (
    <TextField
      {...inputProps}
      multiline
      enterKeyHint="enter"
      submitBehavior="newline"
      onSubmitEditing={undefined}
      placeholder={t("item.form.notesPlaceholder")}
      hint={
        count > COUNTER_THRESHOLD
          ? t("item.form.characterCount", { count, limit: ITEM_LIMITS.notes })
          : undefined
      }
    />
  );
}

export function NotesSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("item.sections.tagsAndNotes")}>
      <FormTagInput />
      <NotesInput />
    </Section>
  );
}
