import type { ItemFields } from "@rafta/core/item";
import type { RefObject } from "react";
import type { FieldErrors } from "react-hook-form";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useArchive } from "@/hooks/useArchive";
import { KEEP_LOCK, useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useKept } from "@/hooks/useKept";
import { lastItemTypeSlot } from "@/lib/lastItemType";
import { showSnack } from "@/ui";
import type { ItemDraft } from "../_lib/drafts";
import { listVisibleInputs } from "../_lib/formLayout";
import type { FormValues } from "../_lib/formValues";
import { submitItem } from "../_lib/submitItem";
import { useItemForm } from "./useItemForm";

interface SubmitOptions {
  getMessage(fields: ItemFields): string;
  /** `itemId` is that of the existing item if the user added another copy. */
  onSaved(saved: {
    itemId: string;
    fields: ItemFields;
    values: FormValues;
  }): Promise<void> | void;
  /** Receives the submitted form after Undo has reverted the save. */
  onUndone?(draft: ItemDraft): void;
}

export function useFormSubmit(
  draft: ItemDraft,
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>,
) {
  const archive = useArchive();
  const { form } = useItemForm();
  const [, setLastItemType] = useKept(lastItemTypeSlot);
  const { isRunning: isSubmitting, runTask } = useExclusiveTask();

  async function saveFields(
    fields: ItemFields,
    { getMessage, onSaved, onUndone }: SubmitOptions,
  ) {
    const values = form.getValues();
    const submission = {
      itemId: draft.itemId,
      original: draft.original,
      fields,
      newPhotos: values.newPhotos,
    };
    const itemId = await submitItem(
      archive,
      submission,
      getMessage(fields),
      () => onUndone?.({ ...draft, values }),
    );
    if (itemId === null) return;
    if (!draft.original) setLastItemType(fields.type);
    await onSaved({ itemId, fields, values });
    return KEEP_LOCK;
  }

  function focusFirstError(errors: FieldErrors<FormValues>) {
    const name = listVisibleInputs(form.getValues()).find(
      (input) => input in errors,
    );
    // A snackbar could cover the input and its error.
    showSnack(null);
    if (name) form.setFocus(name);
    // An input that already has the focus may have been scrolled out of view.
    scrollRef.current?.assureFocusedInputVisible();
  }

  function submitForm(options: SubmitOptions) {
    const submit = form.handleSubmit(
      (fields) => runTask(() => saveFields(fields, options)),
      focusFirstError,
    );
    void submit();
  }

  return { isSubmitting, submitForm };
}
