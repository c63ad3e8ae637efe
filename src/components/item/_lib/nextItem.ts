import {
  blankItem,
  numberOf,
  TYPE_LAYOUTS,
  type ItemFields,
} from "@rafta/core/item";
import { nextNumber } from "@rafta/core/numbering";
import type { Language } from "@rafta/core/text";
import { listVisibleInputs, type InputName } from "./formLayout";
import {
  createFormValues,
  deriveTitle,
  isTitleDerived,
  type FormValues,
} from "./formValues";

/** The form for the item after `saved` in its series. */
export function createNextValues(
  saved: ItemFields,
  language: Language,
): FormValues {
  const { type, status, currency, condition, tags } = saved;
  const layout = TYPE_LAYOUTS[type];
  const values = createFormValues(
    { ...blankItem(type, currency), status, condition, tags },
    language,
  );
  for (const name of layout.fields) {
    if (name !== layout.number && name !== "grade")
      values[name] = String(saved[name] ?? "");
  }
  const number = nextNumber(numberOf(saved) ?? "");
  if (layout.number && number !== null) {
    values[layout.number] = number;
    values.title = deriveTitle(values, language);
  }
  return values;
}

/** The inputs that were filled in by hand in `previous` and need filling in again in `next`. */
export function listRepeatedInputs(
  previous: FormValues,
  next: FormValues,
): InputName[] {
  return listVisibleInputs(next).filter((name) => {
    if (name === "tags") return false;
    if (name === "title") return next.title === "" || !isTitleDerived(previous);
    return (
      previous.enteredFields.includes(name) &&
      previous[name] !== "" &&
      next[name] === ""
    );
  });
}
