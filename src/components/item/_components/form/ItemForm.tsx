import { useEffect } from "react";
import { ItemFormContext, useItemFormApi } from "../../_hooks/useItemForm";
import type { InputName } from "../../_lib/formLayout";
import { ItemFormScreen, type ItemFormScreenProps } from "./ItemFormScreen";

interface Props extends ItemFormScreenProps {
  initialFocus?: InputName;
}

/** Owns the state of the form for one item. Remount it to start another item. */
export function ItemForm({ initialFocus, ...props }: Props) {
  const api = useItemFormApi(props.draft.values, initialFocus);
  const { setFocus } = api.form;
  useEffect(() => {
    if (initialFocus) setFocus(initialFocus);
  }, [initialFocus, setFocus]);
  return (
    <ItemFormContext value={api}>
      <ItemFormScreen {...props} />
    </ItemFormContext>
  );
}
