import { useTranslation } from "react-i18next";
import { Notice, Text } from "@/ui";
import type { FormLookup } from "../../_hooks/useFormLookup";
import { useFormValue } from "../../_hooks/useItemForm";
import { SourceCredit } from "../SourceCredit";

export function LookupStatus({ status }: Pick<FormLookup, "status">) {
  const { t } = useTranslation();
  const [lookupSource] = useFormValue("lookupSource");
  switch (status) {
    case "idle":
      return null;
    case "loading":
      return <Notice icon="search" message={t("item.lookup.pending")} />;
    case "matched":
      return (
        <Notice tint="success" message={t("item.lookup.match")}>
          <SourceCredit source={lookupSource} />
        </Notice>
      );
    case "notFound":
      return <Notice message={t("item.lookup.noMatch")} />;
    case "unreachable":
      return (
        <Notice icon="cloud-offline" message={t("item.lookup.noMatch")}>
          <Text variant="caption">{t("item.lookup.unreachable")}</Text>
        </Notice>
      );
  }
}
