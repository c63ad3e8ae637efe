import { itemFieldsSchema } from "@rafta/core/item";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useArchive } from "@/hooks/useArchive";
import { useLanguage } from "@/i18n";
import { ItemForm } from "./_components/form/ItemForm";
import { MissingItem } from "./_components/MissingItem";
import { useDraft } from "./_hooks/useDraft";
import { itemDraftsSlot, type ItemDraft } from "./_lib/drafts";
import { loadFormValues } from "./_lib/formValues";

export function EditItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const archive = useArchive();
  const language = useLanguage();
  const draftHandle = useDraft(itemDraftsSlot, `/item/${id}/edit`);
  const [draft] = useState((): ItemDraft | undefined => {
    const item = archive.getItem(id);
    if (draftHandle.restored || !item) return draftHandle.restored;
    const values = loadFormValues(item, language);
    return {
      itemId: id,
      original: itemFieldsSchema.parse(item),
      initialValues: values,
      values,
    };
  });
  return draft ? (
    <ItemForm draft={draft} draftHandle={draftHandle} />
  ) : (
    <MissingItem />
  );
}
