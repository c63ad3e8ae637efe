import { describe, expect, test } from "vitest";
import { dark, darkTints, light, lightTints } from "../palettes";

const WCAG_AA_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) <
    WCAG_AA_CONTRAST
  );
}

describe.each([
  ["light", light, lightTints],
  ["dark", dark, darkTints],
])("the %s theme meets WCAG AA", (_name, colors, tints) => {
  test("for text on the page and on cards", () => {
    const colorPairs = [
      "text",
      "muted",
      "accent",
      "danger",
      "success",
      "warning",
    ].flatMap((name) => [
      [colors[name], colors.page],
      [colors[name], colors.card],
    ]);
    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });

  test("for text on solid fills", () => {
    const colorPairs = ["fill", "header", "dangerFill", "snackbar"].map(
      (name) => [colors.onFill, colors[name]],
    );
    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });

  test("for text on tints", () => {
    const colorPairs = Object.values(tints).map(({ ink, fill }) => [ink, fill]);
    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });
});
