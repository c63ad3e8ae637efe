import { useTransition } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui";
import {
  useSelectionActions,
  type SkipReason,
} from "../../_hooks/useSelectionActions";
import type { ItemUpdate } from "../../_lib/itemUpdates";

interface Props {
  update: ItemUpdate;
  skipReason?: SkipReason;
  /** Whether `update` empties the field. Changes the label accordingly. */
  isClearing?: boolean;
  disabled?: boolean;
}

/** Applies `update` to every selected item. */
export function ApplyButton({
  update,
  skipReason,
  isClearing,
  disabled,
}: Props) {
  const { t } = useTranslation();
  const { updateSelectedItems } = useSelectionActions();
  const [isSaving, startSaving] = useTransition();
  return (
    <Button
      kind={isClearing ? "secondary" : "primary"}
      label={t(isClearing ? "collection.bulk.clear" : "collection.bulk.apply")}
      busy={isSaving}
      disabled={disabled}
      onPress={() => startSaving(() => updateSelectedItems(update, skipReason))}
    />
  );
}
