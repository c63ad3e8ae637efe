import { useEffect } from "react";
import { ItemFormContext, useItemFormApi } from "../../_hooks/useItemForm";
import type { InputName } from "../../_lib/formLayout";
import { ItemFormScreen, type ItemFormScreenProps } from "./ItemFormScreen";

interface Props extends ItemFormScreenProps {
  /** The first of these inputs is focused on mount, and Next skips from each to the following one. */
  focusOrder?: InputName[];
}

/** Owns the state of the form for one item. Remount it to start another item. */
export function ItemForm({ focusOrder, ...props }: Props) {
  const api = useItemFormApi(props.draft.values, focusOrder);
  const { form, initialFocus } = api;
  useEffect(() => {
    if (initialFocus) form.setFocus(initialFocus);
  }, [form, initialFocus]);
  return (
    <ItemFormContext value={api}>
      <ItemFormScreen {...props} />
    </ItemFormContext>
  );
}
