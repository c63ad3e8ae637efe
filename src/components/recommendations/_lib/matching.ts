import { codeKey, sharedBy } from "@rafta/core/codes";
import { makerOf, numberOf, seriesOf, type ItemFields } from "@rafta/core/item";
import { numberKey } from "@rafta/core/numbering";
import { caseless } from "@rafta/core/text";
import type { Archive } from "@/lib/archive";

/** A null maker matches any maker, because users often leave the publisher blank. */
function isCompatibleMaker(a: string | null, b: string | null): boolean {
  return a === null || b === null || caseless(a) === caseless(b);
}

function hasTitleMatch(archive: Archive, candidate: ItemFields) {
  return archive
    .findItemsByTitle(candidate.title)
    .some(
      (item) =>
        item.type === candidate.type &&
        isCompatibleMaker(makerOf(item), makerOf(candidate)),
    );
}

function hasCodeMatch(archive: Archive, { code, type }: ItemFields) {
  if (code === null || sharedBy(code, type) !== null) return false;
  return archive
    .findItemsByProduct(code)
    .some((item) => item.code !== null && codeKey(item.code) === codeKey(code));
}

function hasNumberMatch(archive: Archive, candidate: ItemFields) {
  const series = seriesOf(candidate);
  const number = numberOf(candidate);
  if (series === null || number === null) return false;
  const candidateKey = numberKey(number);
  return archive
    .findSeriesByName(series.type, series.name)
    .filter(({ maker }) => isCompatibleMaker(maker, series.maker))
    .flatMap((compatible) => archive.findItemsInSeries(compatible))
    .some((item) => numberKey(numberOf(item) ?? "") === candidateKey);
}

/** Whether an owned or wishlist item matches `candidate` by title, by code, or by series and number. */
export function isInArchive(archive: Archive, candidate: ItemFields): boolean {
  return (
    hasTitleMatch(archive, candidate) ||
    hasCodeMatch(archive, candidate) ||
    hasNumberMatch(archive, candidate)
  );
}
