import { SOURCE_CREDITS } from "@rafta/core/lookup";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui";

/** Links to the catalogue named by `source`. Renders nothing if it needs no credit. */
export function SourceCredit({ source }: { source: string | null }) {
  const { t } = useTranslation();
  const credit = source === null ? undefined : SOURCE_CREDITS[source];
  if (!credit?.url) return null;
  return (
    <Button
      compact
      kind="quiet"
      role="link"
      icon="open-outline"
      label={t("item.lookup.credit", {
        name: credit.name,
        licence: credit.licence,
      })}
      onPress={() => void openBrowserAsync(credit.url)}
    />
  );
}
