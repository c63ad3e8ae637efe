import { comicAddOn, withCheckDigit, type Code } from "@rafta/core/codes";
import { makerOf } from "@rafta/core/item";
import {
  distinct,
  seriesName,
  findUnanimousValue,
  type Evidence,
  type Shelf,
} from "./evidence";
import { inferMaker } from "./makers";

/**
 * The eleven UPC digits that name a comic's series. Newsstand comics printed no
 * check digit, so people type, and other apps export, those eleven and the add-on.
 */
export function seriesDigits({ kind, gtin13, code }: Code): string | null {
  if (kind === "upc") return gtin13.slice(1, 12);
  const lacksCheckDigit =
    kind === "invalid" && /^[0-8]\d{10}(\d\d|\d{5})?$/.test(code);
  return lacksCheckDigit ? code.slice(0, 11) : null;
}

export function collectComicEvidence(
  shelf: Shelf,
  digits: string,
  code: string,
): Evidence {
  const gtin13 = withCheckDigit(`0${digits}`);
  const itemsWithoutCheckDigit = shelf.findItemsInProductRange(
    digits,
    `${digits}99999`,
  );
  const issues = [
    ...shelf.findItemsByProduct(gtin13),
    ...itemsWithoutCheckDigit.slice(0, itemsWithoutCheckDigit.length),
  ].filter((item) => item.type === "comic");
  const seriesNames = issues.map(seriesName);
  const addOn = comicAddOn(code);
  const { maker, likelyMakers } = inferMaker(shelf, gtin13, "comic");
  return {
    sure: {
      series: findUnanimousValue(seriesNames),
      number: addOn?.isCertain ? addOn.issue : null,
      // An imprint shares its parent's prefix, so the series' own publisher takes precedence.
      maker: findUnanimousValue(issues.map(makerOf)) ?? maker,
    },
    likelySeries: distinct(seriesNames),
    likelyNumbers: addOn ? [addOn.issue] : [],
    likelyMakers,
  };
}
