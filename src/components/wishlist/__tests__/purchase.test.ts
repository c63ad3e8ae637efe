import { randomUUID } from "node:crypto";
import { blankItem } from "@rafta/core/item";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { openArchive } from "@/lib/archive";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import { getPurchaseFields, mergePurchase } from "../_lib/purchase";

function createItem(fields) {
  return {
    ...blankItem("manga", "USD"),
    id: randomUUID(),
    title: "Berserk",
    ...fields,
  };
}

describe("getPurchaseFields", () => {
  const item = createItem({ status: "wishlist", targetPrice: "10.00" });

  it("marks the item as owned at the paid price", () => {
    expect(
      getPurchaseFields(item, { amount: "8.00", currency: "USD" }),
    ).toEqual({
      status: "owned",
      purchasePrice: "8.00",
      currency: "USD",
      targetPrice: "10.00",
    });
  });

  it("clears the target price when the currency changes", () => {
    expect(
      getPurchaseFields(item, { amount: "300.00", currency: "TRY" }),
    ).toMatchObject({
      currency: "TRY",
      targetPrice: null,
    });
  });
});

describe("mergePurchase", () => {
  const owned = createItem({ notes: "Shelf 2" });
  const wishlistItem = createItem({ status: "wishlist", notes: "Signed" });
  let archive, purchased;

  beforeEach(async () => {
    archive = await openArchive({
      storage: memoryStorage(),
      name: "local",
      deviceId: "a",
      language: "en",
    });
    await archive.saveRecords({ items: [owned, wishlistItem] });
    purchased = {
      ...archive.getItem(wishlistItem.id),
      status: "owned",
      purchasePrice: "8.00",
    };
  });

  it("adds the copy and its notes to the owned item", async () => {
    await mergePurchase(archive, purchased, owned.id);
    expect(archive.getItem(owned.id)).toMatchObject({
      quantity: 2,
      notes: "Shelf 2\n\nSigned",
    });
  });

  it("removes the wishlist item", async () => {
    await mergePurchase(archive, purchased, owned.id);
    expect(archive.countItems("wishlist")).toBe(0);
  });

  it.each([
    ["fills an empty purchase price", {}, "8.00"],
    ["keeps an existing purchase price", { purchasePrice: "5.00" }, "5.00"],
    ["does not copy a price across currencies", { currency: "TRY" }, null],
  ])("%s", async (_, ownedFields, expected) => {
    await archive.saveRecords({ items: [{ ...owned, ...ownedFields }] });
    await mergePurchase(archive, purchased, owned.id);
    expect(archive.getItem(owned.id).purchasePrice).toBe(expected);
  });

  it("reverts both writes on undo", async () => {
    const undoPurchase = await mergePurchase(archive, purchased, owned.id);
    await undoPurchase();
    expect(archive.getItem(owned.id)).toMatchObject(owned);
    expect(archive.countItems("wishlist")).toBe(1);
  });

  it("rolls the quantity back when the deletion fails", async () => {
    vi.spyOn(archive, "deleteRecords").mockRejectedValue(
      new Error("Storage is full."),
    );
    await expect(mergePurchase(archive, purchased, owned.id)).rejects.toThrow(
      "full",
    );
    expect(archive.getItem(owned.id).quantity).toBe(1);
  });
});
