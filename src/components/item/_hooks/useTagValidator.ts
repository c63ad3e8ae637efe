import { useTranslation } from "react-i18next";
import { validateTags } from "../_lib/validateTags";

/** Returns `validateTags` bound to the app's language. */
export function useTagValidator() {
  const { t } = useTranslation();
  return (tags: readonly string[]) => validateTags(tags, t);
}
