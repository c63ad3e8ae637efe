const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_SPELLING: Record<string, string> = {
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ς: "σ",
};
const SPELLED_OUT = new RegExp(
  `[${Object.keys(PLAIN_SPELLING).join("")}]`,
  "g",
);

/** Text for matching: blind to case, accents and the four Turkish i's. */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .toLowerCase()
    .replace(SPELLED_OUT, (letter) => PLAIN_SPELLING[letter] ?? letter);
}
