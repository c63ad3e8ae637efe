import { findSpaces, type Profile } from "./scanLine";
import {
  ADD_ON,
  decodeAddOnGlyphs,
  encodeMainSymbol,
  GLYPHS,
  type MainSymbol,
} from "./symbology";
import {
  alignTemplate,
  correlateTemplate,
  createTemplate,
  getPosition,
  type Alignment,
  type Template,
} from "./templates";

const TYPICAL_BLUR = 0.3;
const ADD_ON_TEMPLATE = createTemplate(ADD_ON.pattern, 0);
/** Every glyph with its two adjacent modules, at each level of blur. */
const GLYPH_TEMPLATE_SETS = [0.05, TYPICAL_BLUR, 0.55, 0.8].map((blur) =>
  GLYPHS.map((glyph) => createTemplate(`1${glyph}0`, blur)),
);

/** In modules. No space inside a code is wider than four. */
const MIN_QUIET_ZONE = 4.6;
/** A main code has 30 bars. Blur can merge many of them, and noise can split a few. */
const BAR_COUNT = { min: 12, max: 36 };
/** In modules. */
const CURVATURES = [0, 0.7, -0.7, 1.4, -1.4, 2.1, -2.1, 2.8, -2.8, 3.5, -3.5];
/** Relative to the scale that the main code's alignment predicts. */
const ADD_ON_SCALES = [1, 0.985, 1.015, 0.97, 1.03];
/** Each add-on digit needs this correlation, and this margin over the next best glyph. */
const MIN_GLYPH_CORRELATION = 0.7;
const MIN_GLYPH_MARGIN = 0.04;

/** Blur removes a thin bar's edges, so glyphs are compared by brightness, not by bar width. */
function matchGlyph(
  profile: Profile,
  alignment: Alignment,
  glyphTemplates: readonly Template[],
  offset: number,
  isInverted = false,
) {
  let glyph = 0;
  let best = -1;
  let secondBest = -1;
  glyphTemplates.forEach((template, index) => {
    const correlation =
      correlateTemplate(profile, alignment, template, offset - 1) *
      (isInverted ? -1 : 1);
    if (correlation > best) {
      secondBest = best;
      best = correlation;
      glyph = index;
    } else if (correlation > secondBest) {
      secondBest = correlation;
    }
  });
  const isConfident =
    best >= MIN_GLYPH_CORRELATION && best - secondBest >= MIN_GLYPH_MARGIN;
  return { glyph, isConfident };
}

/** The glyph templates whose blur is closest to that of the main code. */
function selectGlyphTemplates(
  profile: Profile,
  alignment: Alignment,
  { glyphs }: MainSymbol,
): Template[] {
  const scores = GLYPH_TEMPLATE_SETS.map((templates) =>
    glyphs.reduce(
      (sum, { glyph, offset }) =>
        sum +
        Math.abs(
          correlateTemplate(profile, alignment, templates[glyph]!, offset - 1),
        ),
      0,
    ),
  );
  return GLYPH_TEMPLATE_SETS[scores.indexOf(Math.max(...scores))]!;
}

/** One mismatch is tolerated, because two valid codes differ in at least two glyphs. */
function isMainSymbol(
  profile: Profile,
  alignment: Alignment,
  glyphTemplates: readonly Template[],
  { glyphs }: MainSymbol,
): boolean {
  const mismatches = glyphs.filter(
    ({ glyph, offset, isInverted }) =>
      matchGlyph(profile, alignment, glyphTemplates, offset, isInverted)
        .glyph !== glyph,
  );
  return mismatches.length <= 1;
}

function decodeAddOn(
  profile: Profile,
  main: Alignment,
  glyphTemplates: readonly Template[],
): string | null {
  const moduleCount = ADD_ON.pattern.length;
  const curvature = main.curvature * (moduleCount / main.moduleCount) ** 2;
  const candidates: Alignment[] = [];
  for (let gap = ADD_ON.minGap; gap <= ADD_ON.maxGap; gap += 0.5) {
    const start = getPosition(main, main.moduleCount + gap);
    const length =
      getPosition(main, main.moduleCount + gap + moduleCount) - start;
    for (const scale of ADD_ON_SCALES) {
      candidates.push({
        start,
        end: start + length * scale,
        curvature,
        moduleCount,
      });
    }
  }
  const alignment = alignTemplate(profile, ADD_ON_TEMPLATE, candidates);
  if (!alignment) return null;
  const matches = ADD_ON.glyphOffsets.map((offset) =>
    matchGlyph(profile, alignment, glyphTemplates, offset),
  );
  return matches.every(({ isConfident }) => isConfident)
    ? decodeAddOnGlyphs(matches.map(({ glyph }) => glyph))
    : null;
}

/** Each sequence of bars between two quiet zones, once in each direction. */
function findSpans(profile: Profile, moduleCount: number) {
  const spaces = findSpaces(profile);
  const spans: { start: number; end: number }[] = [];
  spaces.forEach((before, beforeIndex) => {
    const lastIndex = Math.min(beforeIndex + BAR_COUNT.max, spaces.length - 1);
    for (let index = beforeIndex + BAR_COUNT.min; index <= lastIndex; index++) {
      const after = spaces[index]!;
      const moduleSize = (after.start - before.end) / moduleCount;
      const minWidth = MIN_QUIET_ZONE * moduleSize;
      if (before.end - before.start < minWidth) return;
      if (moduleSize < 1 || after.end - after.start < minWidth) continue;
      spans.push(
        { start: before.end, end: after.start },
        { start: after.start, end: before.end },
      );
    }
  });
  return spans;
}

/**
 * Returns a decoder for the add-on that follows `gtin13` on one scan line. The
 * known main code calibrates the direction, scale, perspective and blur.
 */
export function createLineDecoder(
  gtin13: string,
): (profile: Profile) => string | null {
  const symbol = encodeMainSymbol(gtin13);
  const template = createTemplate(symbol.pattern, TYPICAL_BLUR);
  const moduleCount = template.length;
  return (profile) => {
    for (const { start, end } of findSpans(profile, moduleCount)) {
      const candidates = CURVATURES.map((curvature) => ({
        start,
        end,
        curvature: (curvature * (end - start)) / moduleCount,
        moduleCount,
      }));
      const main = alignTemplate(profile, template, candidates);
      if (!main) continue;
      const glyphTemplates = selectGlyphTemplates(profile, main, symbol);
      if (isMainSymbol(profile, main, glyphTemplates, symbol)) {
        return decodeAddOn(profile, main, glyphTemplates);
      }
    }
    return null;
  };
}
