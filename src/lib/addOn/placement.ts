import type { Profile } from "./scanLine";

/** Where a pattern lies on a profile. `end` is before `start` when it runs backwards. */
export interface Placement {
  start: number;
  end: number;
  /** How far perspective or a curled cover has moved the pattern's middle. */
  bend: number;
  modules: number;
}

/** The place on the profile of a point so many modules into the pattern. */
export function positionOf(
  { start, end, bend, modules }: Placement,
  offset: number,
): number {
  const share = offset / modules;
  return start + share * (end - start + 4 * bend * (1 - share));
}

/** The brightness expected of each module, with mean 0 and length 1. */
export type Template = readonly number[];

/** `blur` is the share of a module's shade that each neighbour takes on. */
export function templateOf(pattern: string, blur: number): Template {
  const sharp = pattern
    .split("")
    .map((bit) => (bit === "?" ? 0 : bit === "1" ? -1 : 1));
  const shades = sharp.map(
    (shade, at) => shade + blur * ((sharp[at - 1] ?? 0) + (sharp[at + 1] ?? 0)),
  );
  const mean = shades.reduce((sum, shade) => sum + shade) / shades.length;
  const centred = shades.map((shade) => shade - mean);
  const length = Math.hypot(...centred);
  return centred.map((shade) => shade / length);
}

/** The correlation, from -1 to 1, of a template with the modules from `offset` on. */
export function likeness(
  profile: Profile,
  placement: Placement,
  template: Template,
  offset = 0,
): number {
  const count = template.length;
  const last = profile.length - 1;
  let sum = 0;
  let squares = 0;
  let product = 0;
  for (let index = 0; index < count; index++) {
    const position = positionOf(placement, offset + index + 0.5);
    if (position < 0 || position >= last) return 0;
    const whole = position | 0;
    const left = profile[whole]!;
    const value = left + (profile[whole + 1]! - left) * (position - whole);
    sum += value;
    squares += value * value;
    product += value * template[index]!;
  }
  const variance = squares - (sum * sum) / count;
  return variance > 1 ? product / Math.sqrt(variance) : 0;
}

/** Below this, a guess is not the pattern and is not worth adjusting. */
const LEAST_LIKENESS = 0.4;

/** The best of the guesses, nudged until the template fits no better. */
export function fit(
  profile: Profile,
  template: Template,
  guesses: readonly Placement[],
): Placement | null {
  let best = guesses[0]!;
  let score = LEAST_LIKENESS;
  const improves = (placement: Placement) => {
    const next = likeness(profile, placement, template);
    if (next <= score) return false;
    best = placement;
    score = next;
    return true;
  };
  if (!guesses.filter(improves).length) return null;

  const moduleSize = (best.end - best.start) / best.modules;
  for (const step of [0.4 * moduleSize, 0.15 * moduleSize]) {
    let moved = true;
    while (moved) {
      const { start, end, bend, modules } = best;
      moved = [step, -step].some(
        (by) =>
          improves({ start: start + by, end, bend, modules }) ||
          improves({ start, end: end + by, bend, modules }) ||
          improves({ start, end, bend: bend + by, modules }),
      );
    }
  }
  return best;
}
