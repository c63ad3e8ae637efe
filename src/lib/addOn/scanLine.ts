export interface Picture {
  /** RGBA, row by row. */
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** Green stands for brightness: it is a camera's sharpest channel. */
export const GREEN = 1;

/** Brightness along a line, about one value a pixel. */
export type Profile = Float32Array;

/**
 * The profile of the line through a point, from edge to edge of the picture.
 * Each value sums five pixels along the bars, which evens out noise.
 */
export function scanLine(
  { data, width, height }: Picture,
  x: number,
  y: number,
  angle: number,
): Profile {
  const columns = { at: x, count: width, stride: 4 };
  const rows = { at: y, count: height, stride: 4 * width };
  const tangent = Math.tan(angle);
  const [along, across, slope] =
    Math.abs(tangent) <= 1
      ? [columns, rows, tangent]
      : [rows, columns, 1 / tangent];
  const near = across.stride - Math.round(slope) * along.stride;
  const far = 2 * across.stride - Math.round(2 * slope) * along.stride;

  const profile = new Float32Array(along.count);
  let length = 0;
  for (let step = 2; step < along.count - 2; step++) {
    const offset = Math.round(across.at + (step - along.at) * slope);
    if (offset < 2 || offset >= across.count - 2) continue;
    const at = step * along.stride + offset * across.stride + GREEN;
    profile[length++] =
      data[at - far]! +
      data[at - near]! +
      data[at]! +
      data[at + near]! +
      data[at + far]!;
  }
  return profile.subarray(0, length);
}

interface Space {
  from: number;
  to: number;
}

/** A change of less than this share of a line's contrast is noise, not a bar. */
const FAINTEST_BAR = 0.12;

/** The light stretches of a profile, by local extremes so that a shadow hides none. */
export function findSpaces(profile: Profile): Space[] {
  let darkest = Infinity;
  let lightest = 0;
  for (let at = 0; at < profile.length; at++) {
    const value = profile[at]!;
    if (value < darkest) darkest = value;
    if (value > lightest) lightest = value;
  }
  const threshold = (lightest - darkest) * FAINTEST_BAR;

  // Peaks and troughs by turns, a peak first.
  const extremes: number[] = [];
  let extreme = 0;
  let sign = 1;
  for (let at = 1; at < profile.length; at++) {
    const change = (profile[at]! - profile[extreme]!) * sign;
    if (change < -threshold) {
      extremes.push(extreme);
      sign = -sign;
      extreme = at;
    } else if (change > 0) extreme = at;
  }
  extremes.push(extreme);

  const spaces: Space[] = [];
  for (let index = 0; index < extremes.length; index += 2) {
    const peak = extremes[index]!;
    const before = extremes[index - 1];
    const after = extremes[index + 1];
    spaces.push({
      from: before === undefined ? 0 : edge(profile, before, peak),
      to: after === undefined ? profile.length : edge(profile, after, peak),
    });
  }
  return spaces;
}

/** Where the profile is half way up from a trough to the peak beside it. */
function edge(profile: Profile, trough: number, peak: number): number {
  const half = (profile[trough]! + profile[peak]!) / 2;
  const step = Math.sign(peak - trough);
  let at = trough;
  while (profile[at + step]! < half) at += step;
  const rise = profile[at + step]! - profile[at]!;
  return at + (step * (half - profile[at]!)) / rise;
}
