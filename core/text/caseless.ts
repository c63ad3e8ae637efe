/**
 * Text with its case removed and its accents kept. Turkish and English
 * disagree on what "I" lowers to, so all four i's count as one letter.
 */
export function caseless(text: string): string {
  return text.normalize("NFC").replace(/[İIı]/g, "i").toLowerCase();
}
