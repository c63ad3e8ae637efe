import { codeKey, sharedBy } from "@rafta/core/codes";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { Notice } from "@/ui";
import { useFormValue } from "../../_hooks/useItemForm";

/** Says so if the code of an item being added to the collection is on the wishlist. */
export function WishlistNotice() {
  const { t } = useTranslation();
  const archive = useArchive();
  const [code] = useFormValue("code");
  const [type] = useFormValue("type");
  const [status] = useFormValue("status");
  if (status !== "owned" || code.trim() === "" || sharedBy(code, type))
    return null;
  const wishlistItem = archive
    .findItemsByProduct(code)
    .find(
      (item) =>
        item.status === "wishlist" &&
        codeKey(item.code ?? "") === codeKey(code),
    );
  return (
    wishlistItem && (
      <Notice
        icon="heart"
        message={t("item.alsoOnWishlist", { items: wishlistItem.title })}
      />
    )
  );
}
