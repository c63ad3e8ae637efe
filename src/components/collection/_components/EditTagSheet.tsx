import { ITEM_LIMITS, splitTags } from "@rafta/core/item";
import { caseless } from "@rafta/core/text";
import { useState, useTransition } from "react";
import { useTranslation } from "react-i18next";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { Button, Row, Sheet, TextField } from "@/ui";
import { useTagActions } from "../_hooks/useTagActions";

function listTags(archive: Archive) {
  return archive.listUsedValues("tags").map(({ value }) => value);
}

export function EditTagSheet({
  tag,
  onClose,
}: {
  tag: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const allTags = useArchiveRead(listTags);
  const { renameTagEverywhere, removeTagEverywhere } = useTagActions(
    tag,
    onClose,
  );
  const [nameText, setNameText] = useState(tag);
  const [error, setError] = useState<string>();
  const [isSaving, startSaving] = useTransition();

  const [newName = "", ...extraNames] = splitTags(nameText);
  const mergeTarget = allTags.find(
    (other) => other !== tag && caseless(other) === caseless(newName),
  );

  function submitName() {
    if (
      newName === "" ||
      extraNames.length > 0 ||
      newName.length > ITEM_LIMITS.tag
    ) {
      setError(t("collection.tags.invalidName", { limit: ITEM_LIMITS.tag }));
    } else if (newName === tag) {
      onClose();
    } else {
      startSaving(() => renameTagEverywhere(mergeTarget ?? newName));
    }
  }

  return (
    <Sheet
      title={tag}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            grow
            kind="secondary"
            label={t("collection.tags.remove")}
            disabled={isSaving}
            onPress={() => void removeTagEverywhere()}
          />
          <Button
            grow
            busy={isSaving}
            label={t(
              mergeTarget ? "collection.tags.merge" : "collection.tags.rename",
            )}
            onPress={submitName}
          />
        </Row>
      }
    >
      <TextField
        label={t("collection.tags.name")}
        hint={
          mergeTarget
            ? t("collection.tags.mergeHint", { tag: mergeTarget })
            : t("collection.tags.renameHint")
        }
        error={error}
        autoCapitalize="none"
        enterKeyHint="done"
        value={nameText}
        onChangeText={(text) => {
          setNameText(text);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
