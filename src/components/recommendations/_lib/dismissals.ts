import { numberOf, seriesKey, seriesOf } from "@rafta/core/item";
import { numberKey } from "@rafta/core/numbering";
import { z } from "zod";
import { slot } from "@/lib/kept";
import type { Candidate } from "./candidates";

export const dismissedKeysSlot = slot(
  "dismissedRecommendations",
  z.array(z.string()),
  [],
);

/**
 * The keys that identify `candidate`. A dismissal stores all of them, so the
 * item cannot reappear for a different reason. The series key omits the maker,
 * so a dismissal survives an edit of the publisher.
 */
export function getDismissalKeys({ item, suggestionId }: Candidate): string[] {
  const series = seriesOf(item);
  const number = numberOf(item);
  const keys = suggestionId ? [`suggestion\n${suggestionId}`] : [];
  if (series && number) {
    keys.push(seriesKey({ ...series, maker: null }) + numberKey(number));
  }
  return keys;
}
