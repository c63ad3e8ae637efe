/** Text without these is already in NFC. */
const BEYOND_LATIN = /[\u0300-\uffff]/;

/**
 * Text with its case removed and its accents kept. Turkish and English
 * disagree on what "I" lowers to, so all four i's count as one letter.
 */
export function caseless(text: string): string {
  const composedText = BEYOND_LATIN.test(text) ? text.normalize("NFC") : text;
  return composedText.replace(/[İIı]/g, "i").toLowerCase();
}
