/*
 * How EAN-13, UPC-A and the five-digit add-on are printed. A pattern has one
 * character a module, the width of the narrowest bar: 1 is ink, 0 paper and
 * ? either.
 */

const ODD = [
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

function invert(pattern: string): string {
  return pattern.replace(/./g, (bit) => (bit === "1" ? "0" : "1"));
}

/** A glyph is an index here: its digit, plus 10 when printed in even parity. */
export const GLYPHS = [
  ...ODD,
  ...ODD.map((pattern) => invert(pattern).split("").reverse().join("")),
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
  glyphs: { glyph: number; offset: number; inverted: boolean }[];
}

export function mainSymbol(gtin13: string): MainSymbol {
  const [first = 0, ...digits] = gtin13.split("").map(Number);
  const glyphs: MainSymbol["glyphs"] = [];
  let pattern = "101";
  digits.forEach((digit, index) => {
    if (index === 6) pattern += "01010";
    const glyph = digit + (MAIN_PARITIES[first]![index] === "1" ? 10 : 0);
    const inverted = index >= 6;
    glyphs.push({ glyph, offset: pattern.length, inverted });
    pattern += inverted ? invert(GLYPHS[glyph]!) : GLYPHS[glyph];
  });
  return { pattern: `${pattern}101`, glyphs };
}

/** The paper before the add-on is part of its pattern, which pins down its start. */
const LEAD_IN = "0000";

export const ADD_ON = {
  pattern: `${LEAD_IN}1011${Array(5).fill("0?????1").join("01")}0`,
  glyphOffsets: [4, 13, 22, 31, 40].map((offset) => LEAD_IN.length + offset),
  /** From the main code's end. The standard's gap is 7 to 12 modules. */
  nearest: 6 - LEAD_IN.length,
  farthest: 14 - LEAD_IN.length,
};

/** The add-on's digits, or null when their parities do not spell their checksum. */
export function addOnFromGlyphs(glyphs: readonly number[]): string | null {
  const digits = glyphs.map((glyph) => glyph % 10);
  const checksum = digits.reduce(
    (sum, digit, index) => sum + digit * (index % 2 ? 9 : 3),
    0,
  );
  const parities = glyphs.map((glyph) => (glyph < 10 ? 0 : 1)).join("");
  return parities === ADD_ON_PARITIES[checksum % 10] ? digits.join("") : null;
}
