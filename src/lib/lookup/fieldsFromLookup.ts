import { comicAddOn } from "@rafta/core/codes";
import {
  composeTitle,
  itemFieldsSchema,
  type ItemFields,
  type ItemType,
} from "@rafta/core/item";
import type { LookupResult } from "@rafta/core/lookup";
import type { Language } from "@rafta/core/text";
import { asVolume, namingFields } from "./naming";

interface LookupRequest {
  code: string;
  type: ItemType;
  language: Language;
}

function issueInCode({ code, type }: LookupRequest): string | null {
  const addOn = type === "comic" ? comicAddOn(code) : null;
  return addOn?.isCertain ? addOn.issue : null;
}

function titleOf(
  result: LookupResult,
  number: string | null,
  request: LookupRequest,
) {
  if (!number) return result.title;
  const namesOnlySeries = !result.number && result.title === result.series;
  const wouldLoseNumber =
    request.type === "manga" &&
    asVolume(number) === null &&
    !result.title.includes(number);
  return namesOnlySeries || wouldLoseNumber
    ? composeTitle(request.type, result.title, number, request.language)
    : result.title;
}

/** What a match can fill in: never the code or type, and nothing that could not be saved. */
export function fieldsFromLookup(
  result: LookupResult,
  request: LookupRequest,
): Partial<ItemFields> {
  const number = result.number ?? issueInCode(request);
  const fields = namingFields(request.type, {
    title: titleOf(result, number, request),
    series: result.series,
    maker: result.publisher,
    number,
  });
  const { shape } = itemFieldsSchema;
  const releaseDate = shape.releaseDate.safeParse(result.releaseDate).data;
  const lookupSource = shape.lookupSource.safeParse(result.source).data;
  if (releaseDate) fields.releaseDate = releaseDate;
  if (lookupSource) fields.lookupSource = lookupSource;
  return fields;
}
