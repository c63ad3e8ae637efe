import { expect, test } from "vitest";
import {
  addCopy,
  blankItem,
  canAddCopy,
  leadsWithSeparate,
  sameCodeItem,
} from "..";

const item = (fields = {}) => ({
  ...blankItem("manga", "USD"),
  title: "Berserk Vol. 3",
  volume: 3,
  code: "9780743419260",
  ...fields,
});
const photos = (count) =>
  Array.from({ length: count }, () => crypto.randomUUID());

test("another spelling of a code is the same code, within one status", () => {
  const owned = item();
  expect(sameCodeItem([owned], item({ code: "074341926X" }))).toBe(owned);
  expect(sameCodeItem([owned], item({ status: "wishlist" }))).toBeUndefined();
  expect(sameCodeItem([owned], item({ code: null }))).toBeUndefined();
});

test("another add-on is another comic, not a copy", () => {
  const owned = item({ type: "comic", code: "76194134919000211" });
  const next = item({ type: "comic", code: "76194134919000311" });
  expect(sameCodeItem([owned], next)).toBeUndefined();
});

test("under a series' shared code, the question is about the same issue", () => {
  const issue = (issueNumber) =>
    item({ type: "comic", title: "Batman", code: "761941349190", issueNumber });
  const held = [issue("1"), issue("2"), issue(null)];
  expect(sameCodeItem(held, issue("002"))).toBe(held[1]);
  expect(leadsWithSeparate(held[1], issue("002"))).toBe(false);
  expect(leadsWithSeparate(held[2], issue(null))).toBe(true);
});

test.each([
  [{}, false],
  [{ title: "BERSERK VOL. 3", purchasePrice: "9.00", notes: "Spare" }, false],
  [{ title: "Berserk Deluxe" }, true],
  [{ volume: 4 }, true],
  [{ purchasePrice: "0.00" }, true],
  [{ purchasePrice: "9.00", currency: "TRY" }, true],
  [{ condition: "poor" }, true],
])("with %j, leading with Save separately is %s", (fields, leads) => {
  const owned = item({ purchasePrice: "9.00", condition: "mint" });
  expect(leadsWithSeparate(owned, item(fields))).toBe(leads);
});

test("a copy brings its notes, photos and tags", () => {
  const [cover, back] = photos(2);
  const owned = item({ notes: "Signed", photoIds: [cover], tags: ["İlk"] });
  const copy = item({
    notes: "Spare",
    photoIds: [back],
    tags: ["ilk", "takas"],
  });
  expect(addCopy(owned, copy)).toMatchObject({
    quantity: 2,
    notes: "Signed\n\nSpare",
    photoIds: [cover, back],
    tags: ["İlk", "takas"],
    favorite: false,
  });
  expect(addCopy(owned, owned).notes).toBe("Signed");
});

test.each([
  ["fills an empty price", null, "USD", "8.00"],
  ["keeps an existing price", "5.00", "USD", "5.00"],
  ["does not fill a price in another currency", null, "TRY", null],
])("a copy %s", (_, existingPrice, currency, expected) => {
  const existing = item({
    purchasePrice: existingPrice,
    currentValue: existingPrice,
  });
  const copy = item({ purchasePrice: "8.00", currentValue: "8.00", currency });
  expect(addCopy(existing, copy)).toMatchObject({
    purchasePrice: expected,
    currentValue: expected,
  });
});

test("a copy that would lose something to a limit is not offered", () => {
  const withPhotos = (count) => item({ photoIds: photos(count) });
  expect(canAddCopy(withPhotos(6), withPhotos(4))).toBe(true);
  expect(canAddCopy(withPhotos(6), withPhotos(5))).toBe(false);
  expect(canAddCopy(item({ quantity: 9999 }), item())).toBe(false);
});
