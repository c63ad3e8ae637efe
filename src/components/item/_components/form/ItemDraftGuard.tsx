import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import type { DraftHandle } from "../../_hooks/useDraft";
import { useItemForm } from "../../_hooks/useItemForm";
import type { ItemDraft } from "../../_lib/drafts";
import { listUnsavedFields, type FormValues } from "../../_lib/formValues";
import { DraftGuard } from "../DraftGuard";

interface Props {
  draft: ItemDraft;
  handle: DraftHandle<ItemDraft>;
  /** Stores even an unchanged form, since Android may kill the app while the camera is open. */
  isAddingPhotos: boolean;
}

/** The only component that subscribes to every value of the form. */
export function ItemDraftGuard({ draft, handle, isAddingPhotos }: Props) {
  const { control } = useItemForm().form;
  const values = useWatch({
    control,
    compute: (current: FormValues) => ({ ...current }),
  });
  const currentDraft = useMemo(() => {
    const hasChanges =
      listUnsavedFields(draft.initialValues, values).length > 0 ||
      (draft.original !== null && draft.original.type !== values.type);
    return hasChanges || isAddingPhotos ? { ...draft, values } : null;
  }, [draft, isAddingPhotos, values]);
  return <DraftGuard handle={handle} draft={currentDraft} />;
}
