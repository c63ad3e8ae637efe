import {
  blankItem,
  fieldsInSeries,
  type ItemFields,
  type ItemType,
  type Series,
} from "@rafta/core/item";

function createItem(type: ItemType, fields: Partial<ItemFields>): ItemFields {
  return { ...blankItem(type, "USD"), ...fields };
}

function createRun(
  series: Series,
  numbers: number[],
  fields: Partial<ItemFields>,
) {
  return numbers.map((number) =>
    createItem(series.type, {
      ...fieldsInSeries(series, String(number), "en"),
      ...fields,
    }),
  );
}

const SAGA: Series = { type: "comic", name: "Saga", maker: "Image" };
const ZAGOR: Series = { type: "comic", name: "Zagor", maker: "Lal Kitap" };
const BERSERK: Series = { type: "manga", name: "Berserk", maker: "Dark Horse" };
const ONE_PIECE: Series = {
  type: "manga",
  name: "One Piece",
  maker: "VIZ Media",
};

/** Oldest first. The prices are made up. */
export const SAMPLE_ITEMS: ItemFields[] = [
  ...createRun(ZAGOR, [1, 2, 3, 5, 6], {
    currency: "TRY",
    purchasePrice: "180.00",
    condition: "good",
    tags: ["sahaf"],
  }),
  ...createRun(ONE_PIECE, [1, 2, 3, 4, 5, 6], {
    purchasePrice: "9.99",
    condition: "very_good",
    tags: ["read"],
  }),
  ...createRun(SAGA, [2, 3, 4, 5, 6, 7, 9, 12], {
    purchasePrice: "2.99",
    currentValue: "14.00",
    condition: "near_mint",
  }),
  ...createRun(BERSERK, [1, 2, 3], {
    purchasePrice: "14.99",
    condition: "very_good",
    tags: ["read"],
  }),
  ...createRun(SAGA, [8], { status: "wishlist", targetPrice: "10.00" }),
  createItem("figure", {
    status: "wishlist",
    title: "Nendoroid Link",
    brand: "Good Smile Company",
    series: "Nendoroid",
    targetPrice: "55.00",
  }),
  createItem("card", {
    title: "Pikachu",
    set: "Scarlet & Violet 151",
    cardNumber: "025/165",
    currentValue: "1.50",
    quantity: 3,
    condition: "mint",
  }),
  createItem("model_car", {
    title: "Ferrari F40",
    brand: "Bburago",
    scale: "1:18",
    purchasePrice: "48.00",
    condition: "fair",
    notes: "Left mirror is loose.",
  }),
  createItem("figure", {
    title: "RX-78-2 Gundam",
    brand: "Bandai",
    series: "Master Grade",
    scale: "1:100",
    purchasePrice: "52.00",
    condition: "very_good",
  }),
  ...createRun(ONE_PIECE, [7], { purchasePrice: "9.99", condition: "good" }),
  createItem("model_car", {
    title: "Porsche 911 GT3",
    brand: "Hot Wheels",
    scale: "1:64",
    series: "Car Culture",
    purchasePrice: "6.49",
    currentValue: "18.00",
    condition: "mint",
    tags: ["sealed"],
  }),
  createItem("card", {
    title: "Charizard ex",
    set: "Scarlet & Violet 151",
    cardNumber: "006/165",
    grade: "PSA 9",
    purchasePrice: "25.00",
    currentValue: "32.00",
    condition: "mint",
    favorite: true,
    tags: ["graded"],
  }),
  ...createRun(BERSERK, [5], {
    purchasePrice: "14.99",
    condition: "near_mint",
  }),
  ...createRun(SAGA, [1], {
    purchasePrice: "45.00",
    currentValue: "120.00",
    condition: "near_mint",
    releaseDate: "2012-03-14",
    favorite: true,
    tags: ["first print", "bagged"],
    notes: "Found at a second-hand bookshop. A faint crease on the back cover.",
  }),
];
