import { useTranslation } from "react-i18next";
import { Choice, Column, Section } from "@/ui";
import { useFormValue } from "../../_hooks/useItemForm";
import { FormCodeInput } from "./FormCodeInput";
import { ReleaseDateInput } from "./ReleaseDateInput";

export function DetailsSection({ onLookUp }: { onLookUp(code: string): void }) {
  const { t } = useTranslation();
  const [isFavorite, setIsFavorite] = useFormValue("favorite");
  const [status, setStatus] = useFormValue("status");
  return (
    <Section title={t("item.sections.details")}>
      <ReleaseDateInput />
      <FormCodeInput onLookUp={onLookUp} />
      <Column gap="none">
        <Choice
          kind="switch"
          label={t("common.fields.favorite")}
          checked={isFavorite}
          onChange={setIsFavorite}
        />
        <Choice
          kind="switch"
          label={t("item.form.wishlist")}
          detail={t("item.form.wishlistDetail")}
          checked={status === "wishlist"}
          onChange={(isOnWishlist) =>
            setStatus(isOnWishlist ? "wishlist" : "owned")
          }
        />
      </Column>
    </Section>
  );
}
