import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TagInput, useTagValidator } from "@/components/item";
import { Column, Text } from "@/ui";
import { addTags, removeTags } from "../../_lib/itemUpdates";
import { TagPicker } from "../TagPicker";
import { ApplyButton } from "./ApplyButton";

export function AddTagsEditor() {
  const validateTags = useTagValidator();
  const [tags, setTags] = useState<string[]>([]);
  return (
    <>
      <TagInput value={tags} onChange={setTags} />
      <ApplyButton
        update={(item) => addTags(item, tags)}
        skipReason="tagLimit"
        disabled={tags.length === 0 || Boolean(validateTags(tags))}
      />
    </>
  );
}

export function RemoveTagsEditor() {
  const { t } = useTranslation();
  const [tags, setTags] = useState<string[]>([]);
  return (
    <>
      <Column gap="xs">
        <Text variant="label">{t("collection.bulk.removeTags")}</Text>
        <TagPicker selectedTags={tags} onChange={setTags} />
      </Column>
      <ApplyButton
        update={(item) => removeTags(item, tags)}
        disabled={tags.length === 0}
      />
    </>
  );
}
