import {
  fit,
  likeness,
  positionOf,
  templateOf,
  type Placement,
  type Template,
} from "./placement";
import { findSpaces, type Profile } from "./scanLine";
import {
  ADD_ON,
  addOnFromGlyphs,
  GLYPHS,
  mainSymbol,
  type MainSymbol,
} from "./symbology";

const USUAL_BLUR = 0.3;
const ADD_ON_TEMPLATE = templateOf(ADD_ON.pattern, 0);
/** Every glyph with the module on each side of it, from sharp to very blurred. */
const ALPHABETS = [0.05, USUAL_BLUR, 0.55, 0.8].map((blur) =>
  GLYPHS.map((glyph) => templateOf(`1${glyph}0`, blur)),
);

/** In modules. No space inside a code is wider than four. */
const QUIET_ZONE = 4.6;
/** A main code has 30 bars, of which blur may join many and noise split a few. */
const BARS = { fewest: 12, most: 36 };
const BENDS = [0, 0.7, -0.7, 1.4, -1.4, 2.1, -2.1, 2.8, -2.8, 3.5, -3.5];
const ADD_ON_SCALES = [1, 0.985, 1.015, 0.97, 1.03];
/** An add-on's digit must be this like its glyph, and this far ahead of the next. */
const SURE = { likeness: 0.7, lead: 0.04 };

/** Blur hides a thin bar's edges, so glyphs are told apart by shade, not by width. */
function matchGlyph(
  profile: Profile,
  placement: Placement,
  alphabet: readonly Template[],
  offset: number,
  inverted = false,
) {
  let glyph = 0;
  let best = -1;
  let second = -1;
  alphabet.forEach((template, index) => {
    const score =
      likeness(profile, placement, template, offset - 1) * (inverted ? -1 : 1);
    second = Math.max(second, Math.min(score, best));
    if (score > best) {
      best = score;
      glyph = index;
    }
  });
  return { glyph, sure: best >= SURE.likeness && best - second >= SURE.lead };
}

/**
 * The alphabet as blurred as the main code is, or null when the bars there are
 * another code's. Two valid codes differ in two glyphs at least.
 */
function calibrate(
  profile: Profile,
  placement: Placement,
  { glyphs }: MainSymbol,
): Template[] | null {
  const scores = ALPHABETS.map((alphabet) =>
    glyphs.reduce(
      (sum, { glyph, offset }) =>
        sum +
        Math.abs(likeness(profile, placement, alphabet[glyph]!, offset - 1)),
      0,
    ),
  );
  const alphabet = ALPHABETS[scores.indexOf(Math.max(...scores))]!;
  const misread = glyphs.filter(
    ({ glyph, offset, inverted }) =>
      matchGlyph(profile, placement, alphabet, offset, inverted).glyph !==
      glyph,
  );
  return misread.length <= 1 ? alphabet : null;
}

function readAfter(
  profile: Profile,
  main: Placement,
  alphabet: readonly Template[],
): string | null {
  const modules = ADD_ON.pattern.length;
  const guesses: Placement[] = [];
  for (let gap = ADD_ON.nearest; gap <= ADD_ON.farthest; gap += 0.5) {
    const start = positionOf(main, main.modules + gap);
    const length = positionOf(main, main.modules + gap + modules) - start;
    const bend = main.bend * (modules / main.modules) ** 2;
    for (const scale of ADD_ON_SCALES)
      guesses.push({ start, end: start + length * scale, bend, modules });
  }
  const placement = fit(profile, ADD_ON_TEMPLATE, guesses);
  if (!placement) return null;
  const matches = ADD_ON.glyphOffsets.map((offset) =>
    matchGlyph(profile, placement, alphabet, offset),
  );
  return matches.every(({ sure }) => sure)
    ? addOnFromGlyphs(matches.map(({ glyph }) => glyph))
    : null;
}

/** Each run of bars between two quiet zones, once in each direction. */
function findSpans(profile: Profile, modules: number) {
  const spaces = findSpaces(profile);
  const spans: { start: number; end: number }[] = [];
  spaces.forEach((before, index) => {
    const last = Math.min(index + BARS.most, spaces.length - 1);
    for (let other = index + BARS.fewest; other <= last; other++) {
      const after = spaces[other]!;
      const quiet = (QUIET_ZONE * (after.from - before.to)) / modules;
      if (before.to - before.from < quiet) return;
      if (quiet < QUIET_ZONE || after.to - after.from < quiet) continue;
      spans.push(
        { start: before.to, end: after.from },
        { start: after.from, end: before.to },
      );
    }
  });
  return spans;
}

/**
 * Reads the add-on that follows a known main code on one line. The main code
 * serves as a ruler: it gives the direction, scale, perspective and blur.
 */
export function lineReader(gtin13: string): (line: Profile) => string | null {
  const symbol = mainSymbol(gtin13);
  const template = templateOf(symbol.pattern, USUAL_BLUR);
  const modules = template.length;
  return (profile) => {
    for (const { start, end } of findSpans(profile, modules)) {
      const guesses = BENDS.map((bend) => ({
        start,
        end,
        bend: (bend * (end - start)) / modules,
        modules,
      }));
      const main = fit(profile, template, guesses);
      const alphabet = main && calibrate(profile, main, symbol);
      if (alphabet) return readAfter(profile, main, alphabet);
    }
    return null;
  };
}
