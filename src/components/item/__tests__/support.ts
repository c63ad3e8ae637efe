import { blankItem } from "@rafta/core/item";
import { expect } from "vitest";
import { enterText } from "../_lib/formUpdates";
import { createFormValues } from "../_lib/formValues";
import { parseFormValues } from "../_lib/parseFormValues";

/** Locales whose `t` returns the last segment of the message key. */
const getKeyName = (key) => key.split(".").at(-1);
export const english = { language: "en", t: getKeyName };
export const turkish = { language: "tr", t: getKeyName };

export function createBlankForm(type = "comic", currency = "USD") {
  return createFormValues(blankItem(type, currency), "en");
}

/** Enters each of `texts` in order, as the user would. */
export function enterTexts(values, texts, locale = english) {
  return Object.entries(texts).reduce(
    (current, [name, text]) => enterText(current, name, text, locale),
    values,
  );
}

export function parseValidForm(values, locale = english) {
  const parsed = parseFormValues(values, locale);
  expect(parsed.errors).toBeUndefined();
  return parsed.fields;
}
