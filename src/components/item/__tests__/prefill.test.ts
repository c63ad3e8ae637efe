import { blankItem } from "@rafta/core/item";
import { lookupResultSchema } from "@rafta/core/lookup";
import { expect, test } from "vitest";
import { selectType } from "../_lib/formUpdates";
import { loadFormValues } from "../_lib/formValues";
import { applyLookupResult, clearLookupResult } from "../_lib/prefill";
import { createBlankForm, enterTexts, parseValidForm } from "./support";

const SCANNED_CODE = "9781506711997";

function applyMatch(values, overrides = {}) {
  const result = lookupResultSchema.parse({
    code: SCANNED_CODE,
    type: "manga",
    title: "Berserk Deluxe Edition 2",
    series: "Berserk Deluxe",
    number: "2",
    publisher: "Dark Horse",
    releaseDate: "2019-06",
    source: "mangarelease",
    ...overrides,
  });
  return applyLookupResult(
    { ...values, code: SCANNED_CODE },
    SCANNED_CODE,
    result,
    "en",
  );
}

test("a match fills an untouched form", () => {
  expect(parseValidForm(applyMatch(createBlankForm("manga")))).toMatchObject({
    title: "Berserk Deluxe Edition 2",
    series: "Berserk Deluxe",
    volume: 2,
    publisher: "Dark Horse",
    releaseDate: "2019-06",
    lookupSource: "mangarelease",
  });
});

test("a match keeps typed fields", () => {
  const typed = { title: "My Berserk", publisher: "Gerekli Şeyler" };
  expect(applyMatch(enterTexts(createBlankForm("manga"), typed))).toMatchObject(
    { ...typed, volume: "2" },
  );
});

test("a match with another code keeps the scanned code", () => {
  expect(
    applyMatch(createBlankForm("manga"), { code: "9780306406157" }).code,
  ).toBe(SCANNED_CODE);
});

test("the title follows a typed number and not the match's", () => {
  const values = enterTexts(createBlankForm("manga"), { volume: "5" });
  expect(applyMatch(values).title).toBe("Berserk Deluxe Vol. 5");
});

test("the title follows an issue typed after a match of the series alone", () => {
  const matched = applyMatch(createBlankForm(), {
    type: "comic",
    title: "Saga",
    series: "Saga",
    number: null,
  });
  expect(enterTexts(matched, { issueNumber: "7" }).title).toBe("Saga #7");
});

test("a match fills only the empty fields of a saved item", () => {
  const saved = { title: "Berserk Vol. 4", series: "Berserk", volume: 4 };
  const values = loadFormValues(
    { ...blankItem("manga", "USD"), ...saved },
    "en",
  );
  expect(parseValidForm(applyMatch(values))).toMatchObject({
    ...saved,
    publisher: "Dark Horse",
  });
});

test("a match replaces the preselected type", () => {
  expect(applyMatch(createBlankForm("card"))).toMatchObject({
    type: "manga",
    volume: "2",
  });
});

test("a match keeps the type that the user selected", () => {
  const values = selectType(createBlankForm("card"), "comic", "en");
  expect(applyMatch(values)).toMatchObject({ type: "comic", issueNumber: "2" });
});

test("a match does not hide a typed field by changing the type", () => {
  const values = enterTexts(createBlankForm("comic"), { issueNumber: "9" });
  expect(applyMatch(values).type).toBe("comic");
});

test("a release date that the form would reject is left out", () => {
  const values = applyMatch(createBlankForm("manga"), { releaseDate: "0001" });
  expect(parseValidForm(values).releaseDate).toBeNull();
});

test("clearing a match keeps only what was typed", () => {
  const matched = enterTexts(applyMatch(createBlankForm("manga")), {
    series: "Berserk",
  });
  expect(clearLookupResult(matched, "en")).toMatchObject({
    title: "Berserk",
    series: "Berserk",
    volume: "",
    publisher: "",
    releaseDate: "",
    lookupSource: null,
  });
});
