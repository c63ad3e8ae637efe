export interface Picture {
  /** RGBA, in row-major order. */
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** The green channel is used as brightness, because a camera samples it most densely. */
export const GREEN_OFFSET = 1;

/** Brightness along a scan line, with about one value per pixel. */
export type Profile = readonly number[];

/**
 * The profile of the line through (`x`, `y`), from edge to edge of `picture`.
 * Each value is the sum of five pixels along the bars, which reduces noise.
 */
export function sampleScanLine(
  { data, width, height }: Picture,
  x: number,
  y: number,
  angle: number,
): Profile {
  const xAxis = { origin: x, length: width, stride: 4 };
  const yAxis = { origin: y, length: height, stride: 4 * width };
  const tangent = Math.tan(angle);
  const [major, minor, slope] =
    Math.abs(tangent) <= 1
      ? [xAxis, yAxis, tangent]
      : [yAxis, xAxis, 1 / tangent];
  const nearOffset = minor.stride - Math.round(slope) * major.stride;
  const farOffset = 2 * minor.stride - Math.round(2 * slope) * major.stride;
  // Includes 0.5, so that truncation rounds to the nearest pixel.
  const intercept = minor.origin - major.origin * slope + 0.5;
  const majorEnd = major.length - 2;
  const minorEnd = minor.length - 2;

  const profile: number[] = [];
  let sampleCount = 0;
  for (let majorIndex = 2; majorIndex < majorEnd; majorIndex++) {
    const minorIndex = (intercept + majorIndex * slope) | 0;
    if (minorIndex < 2 || minorIndex >= minorEnd) continue;
    const index =
      majorIndex * major.stride + minorIndex * minor.stride + GREEN_OFFSET;
    profile[sampleCount++] =
      data[index - farOffset]! +
      data[index - nearOffset]! +
      data[index]! +
      data[index + nearOffset]! +
      data[index + farOffset]!;
  }
  return profile;
}

interface Space {
  start: number;
  end: number;
}

/** A change below this fraction of the profile's range is noise, not a bar. */
const MIN_BAR_CONTRAST = 0.12;

/** The position between a local minimum and maximum at which the profile crosses their mean. */
function findEdge(
  profile: Profile,
  minIndex: number,
  maxIndex: number,
): number {
  const threshold = (profile[minIndex]! + profile[maxIndex]!) / 2;
  const step = Math.sign(maxIndex - minIndex);
  let index = minIndex;
  while (profile[index + step]! < threshold) index += step;
  const rise = profile[index + step]! - profile[index]!;
  return index + (step * (threshold - profile[index]!)) / rise;
}

/** The indexes of alternating local maxima and minima, starting with a maximum. */
function findExtrema(profile: Profile): number[] {
  const threshold =
    (Math.max(...profile) - Math.min(...profile)) * MIN_BAR_CONTRAST;
  const extrema: number[] = [];
  let extremumIndex = 0;
  let sign = 1;
  for (let index = 1; index < profile.length; index++) {
    const change = (profile[index]! - profile[extremumIndex]!) * sign;
    if (change < -threshold) {
      extrema.push(extremumIndex);
      sign = -sign;
      extremumIndex = index;
    } else if (change > 0) {
      extremumIndex = index;
    }
  }
  extrema.push(extremumIndex);
  return extrema;
}

/** The bright intervals of `profile`. Local extrema are used so that a shadow hides none. */
export function findSpaces(profile: Profile): Space[] {
  const extrema = findExtrema(profile);
  const spaces: Space[] = [];
  for (let index = 0; index < extrema.length; index += 2) {
    const maxIndex = extrema[index]!;
    const before = extrema[index - 1];
    const after = extrema[index + 1];
    spaces.push({
      start: before === undefined ? 0 : findEdge(profile, before, maxIndex),
      end:
        after === undefined
          ? profile.length
          : findEdge(profile, after, maxIndex),
    });
  }
  return spaces;
}
