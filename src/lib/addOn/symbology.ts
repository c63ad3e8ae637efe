/*
 * The encodings of EAN-13, UPC-A and the five-digit add-on. A pattern has one
 * character per module (the width of the narrowest bar): 1 is a bar, 0 is a
 * space and ? is either.
 */

const ODD_PARITY_PATTERNS = [
  "0001101",
  "0011001",
  "0010011",
  "0111101",
  "0100011",
  "0110001",
  "0101111",
  "0111011",
  "0110111",
  "0001011",
];

function invertPattern(pattern: string): string {
  return pattern.replace(/./g, (bit) => (bit === "1" ? "0" : "1"));
}

/** A glyph is an index here: its digit, plus 10 when printed in even parity. */
export const GLYPHS = [
  ...ODD_PARITY_PATTERNS,
  ...ODD_PARITY_PATTERNS.map((pattern) =>
    invertPattern(pattern).split("").reverse().join(""),
  ),
];

/** Which digits are in even parity, by the main code's first digit. */
const MAIN_PARITIES =
  "000000 001011 001101 001110 010011 011001 011100 010101 010110 011010".split(
    " ",
  );
/** The same, by the add-on's checksum. */
const ADD_ON_PARITIES =
  "11000 10100 10010 10001 01100 00110 00011 01010 01001 00101".split(" ");

export interface MainSymbol {
  pattern: string;
  glyphs: { glyph: number; offset: number; isInverted: boolean }[];
}

export function encodeMainSymbol(gtin13: string): MainSymbol {
  const [first = 0, ...digits] = gtin13.split("").map(Number);
  const glyphs: MainSymbol["glyphs"] = [];
  let pattern = "101";
  digits.forEach((digit, index) => {
    if (index === 6) pattern += "01010";
    const glyph = digit + (MAIN_PARITIES[first]![index] === "1" ? 10 : 0);
    const isInverted = index >= 6;
    glyphs.push({ glyph, offset: pattern.length, isInverted });
    pattern += isInverted ? invertPattern(GLYPHS[glyph]!) : GLYPHS[glyph];
  });
  return { pattern: `${pattern}101`, glyphs };
}

/** The space before the add-on is part of its pattern, which constrains its start. */
const QUIET_ZONE = "0000";

export const ADD_ON = {
  pattern: `${QUIET_ZONE}1011${Array(5).fill("0?????1").join("01")}0`,
  glyphOffsets: [4, 13, 22, 31, 40].map((offset) => QUIET_ZONE.length + offset),
  /** In modules from the main code's end. The standard's gap is 7 to 12 modules. */
  minGap: 6 - QUIET_ZONE.length,
  maxGap: 14 - QUIET_ZONE.length,
};

/** The add-on's digits, or null when their parities do not encode their checksum. */
export function decodeAddOnGlyphs(glyphs: readonly number[]): string | null {
  const digits = glyphs.map((glyph) => glyph % 10);
  const checksum = digits.reduce(
    (sum, digit, index) => sum + digit * (index % 2 ? 9 : 3),
    0,
  );
  const parities = glyphs.map((glyph) => (glyph < 10 ? 0 : 1)).join("");
  return parities === ADD_ON_PARITIES[checksum % 10] ? digits.join("") : null;
}
