import type { Profile } from "./scanLine";

/** The position of a pattern on a profile. `end` is less than `start` when it is reversed. */
export interface Alignment {
  start: number;
  end: number;
  /** The displacement of the pattern's midpoint by perspective or a curled cover. */
  curvature: number;
  moduleCount: number;
}

/** The profile position of the point `moduleOffset` modules into the pattern. */
export function getPosition(
  { start, end, curvature, moduleCount }: Alignment,
  moduleOffset: number,
): number {
  const fraction = moduleOffset / moduleCount;
  return start + fraction * (end - start + 4 * curvature * (1 - fraction));
}

/** The expected brightness of each module, with mean 0 and norm 1. */
export type Template = readonly number[];

/** `blur` is the fraction of a module's brightness that is added to each neighbour. */
export function createTemplate(pattern: string, blur: number): Template {
  const sharpValues = pattern
    .split("")
    .map((bit) => (bit === "?" ? 0 : bit === "1" ? -1 : 1));
  const values = sharpValues.map(
    (value, index) =>
      value +
      blur * ((sharpValues[index - 1] ?? 0) + (sharpValues[index + 1] ?? 0)),
  );
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const deviations = values.map((value) => value - mean);
  const norm = Math.hypot(...deviations);
  return deviations.map((deviation) => deviation / norm);
}

/** The correlation, from -1 to 1, of `template` with the modules from `moduleOffset` on. */
export function correlateTemplate(
  profile: Profile,
  alignment: Alignment,
  template: Template,
  moduleOffset = 0,
): number {
  // Positions are quadratic in the offset. Forward differences avoid a call
  // per module, which Hermes does not inline.
  let position = getPosition(alignment, moduleOffset + 0.5);
  let step = getPosition(alignment, moduleOffset + 1.5) - position;
  const stepChange = (-8 * alignment.curvature) / alignment.moduleCount ** 2;

  const sampleCount = template.length;
  const lastIndex = profile.length - 1;
  let sum = 0;
  let sumOfSquares = 0;
  let dotProduct = 0;
  for (let index = 0; index < sampleCount; index++) {
    if (position < 0 || position >= lastIndex) return 0;
    const leftIndex = position | 0;
    const left = profile[leftIndex]!;
    const value =
      left + (profile[leftIndex + 1]! - left) * (position - leftIndex);
    sum += value;
    sumOfSquares += value * value;
    dotProduct += value * template[index]!;
    position += step;
    step += stepChange;
  }
  const squaredNorm = sumOfSquares - (sum * sum) / sampleCount;
  return squaredNorm > 1 ? dotProduct / Math.sqrt(squaredNorm) : 0;
}

/** A candidate below this correlation is not the pattern, and is not refined. */
const MIN_CORRELATION = 0.4;
/** In modules. */
const REFINEMENT_STEPS = [0.4, 0.15];

/** The best of `candidates`, refined by hill climbing. */
export function alignTemplate(
  profile: Profile,
  template: Template,
  candidates: readonly Alignment[],
): Alignment | null {
  let best = candidates[0]!;
  let bestCorrelation = MIN_CORRELATION;
  function acceptIfBetter(alignment: Alignment): boolean {
    const correlation = correlateTemplate(profile, alignment, template);
    if (correlation <= bestCorrelation) return false;
    best = alignment;
    bestCorrelation = correlation;
    return true;
  }
  candidates.forEach(acceptIfBetter);
  if (bestCorrelation === MIN_CORRELATION) return null;

  const moduleSize = (best.end - best.start) / best.moduleCount;
  for (const step of REFINEMENT_STEPS) {
    let hasImproved = true;
    while (hasImproved) {
      const { start, end, curvature, moduleCount } = best;
      hasImproved = [step * moduleSize, -step * moduleSize].some(
        (delta) =>
          acceptIfBetter({
            start: start + delta,
            end,
            curvature,
            moduleCount,
          }) ||
          acceptIfBetter({ start, end: end + delta, curvature, moduleCount }) ||
          acceptIfBetter({
            start,
            end,
            curvature: curvature + delta,
            moduleCount,
          }),
      );
    }
  }
  return best;
}
