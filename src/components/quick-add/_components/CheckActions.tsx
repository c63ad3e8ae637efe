import type { Status } from "@rafta/core/item";
import type { Item } from "@rafta/core/records";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { Button, Row } from "@/ui";
import type { CheckResult } from "../_lib/checkCode";

interface Props {
  code: string;
  /** The issue that the user typed, or an empty string. */
  issue: string;
  result: CheckResult;
  onSearch(): void;
  onPurchase(item: Item): void;
}

export function CheckActions({
  code,
  issue,
  result,
  onSearch,
  onPurchase,
}: Props) {
  const { t } = useTranslation();
  const archive = useArchive();
  const { verdict, items, product } = result;
  const [firstItem] = items;
  const isOnWishlist = verdict === "wishlist" || verdict === "probablyWishlist";

  // Guards against a double tap. Undo changes the quantity, which re-enables the button.
  const [lastIncrement, setLastIncrement] =
    useState<Pick<Item, "id" | "quantity">>();
  const isCopyAdded =
    lastIncrement?.id === firstItem?.id &&
    lastIncrement?.quantity === firstItem?.quantity;

  function openForm(status: Status) {
    router.navigate({
      pathname: "/item/new",
      params: {
        type: product.type,
        status,
        code,
        ...(issue && { number: issue }),
      },
    });
  }

  function incrementQuantity({ id, title, quantity }: Item) {
    const changes = { quantity: quantity + 1 };
    setLastIncrement({ id, ...changes });
    void runWrite(
      () => archive.updateItems([id], () => changes),
      t("quickAdd.check.copyAdded", { title }),
    );
  }

  if (verdict === "none" || verdict === "issueMissing") {
    return (
      <Row wrap>
        <Button
          grow
          compact
          label={t("quickAdd.check.addToCollection")}
          onPress={() => openForm("owned")}
        />
        <Button
          grow
          compact
          kind="secondary"
          label={t("quickAdd.check.addToWishlist")}
          onPress={() => openForm("wishlist")}
        />
        <Button
          grow
          compact
          kind="quiet"
          icon="link"
          label={t("quickAdd.attach.title")}
          onPress={onSearch}
        />
      </Row>
    );
  }
  return (
    <Row wrap>
      {verdict === "owned" && firstItem && (
        <Button
          grow
          compact
          kind="secondary"
          label={t("item.sameCode.addCopy")}
          disabled={isCopyAdded}
          onPress={() => incrementQuantity(firstItem)}
        />
      )}
      {isOnWishlist && firstItem && (
        <Button
          grow
          compact
          label={t("wishlist.gotIt")}
          onPress={() => onPurchase(firstItem)}
        />
      )}
      {verdict !== "wishlist" && (
        <Button
          grow
          compact
          kind="secondary"
          label={t("quickAdd.check.addDifferent")}
          onPress={() => openForm("owned")}
        />
      )}
    </Row>
  );
}
