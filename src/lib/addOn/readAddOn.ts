import { createLineDecoder } from "./lineDecoder";
import { findBarRegions } from "./regions";
import { sampleScanLine, type Picture } from "./scanLine";

/**
 * The scan lines of each pass. An offset is a position along the bars, from -1
 * to 1. `skew` is in radians: under perspective, a code's axis is not
 * perpendicular to its bars.
 */
const PASSES = [
  { skew: 0, offsets: [-0.6, -0.2, 0.2, 0.6] },
  { skew: 0, offsets: [-0.8, -0.4, 0, 0.4, 0.8] },
  { skew: 0.1, offsets: [-0.6, -0.2, 0.2, 0.6] },
  { skew: -0.1, offsets: [-0.6, -0.2, 0.2, 0.6] },
];

/**
 * The five-digit add-on printed after `mainCode` (12 or 13 digits), at any
 * position and rotation in `picture`. Null when the reading is uncertain.
 */
export function readAddOn(picture: Picture, mainCode: string): string | null {
  if (!/^\d{12,13}$/.test(mainCode)) return null;
  const decodeLine = createLineDecoder(mainCode.padStart(13, "0"));
  const regions = findBarRegions(picture);
  const readings: string[] = [];
  for (const { skew, offsets } of PASSES) {
    for (const { x, y, angle, halfBarLength } of regions) {
      for (const offset of offsets) {
        const profile = sampleScanLine(
          picture,
          x - Math.sin(angle) * halfBarLength * offset,
          y + Math.cos(angle) * halfBarLength * offset,
          angle + skew,
        );
        const reading = decodeLine(profile);
        if (reading) readings.push(reading);
      }
    }
    // The checksum accepts 1 in 32 random readings, and two issues of a series
    // can both be in view. So two lines must agree, and no line may differ.
    if (readings.length >= 2) {
      return new Set(readings).size === 1 ? readings[0]! : null;
    }
  }
  return null;
}
