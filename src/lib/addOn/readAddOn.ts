import { lineReader } from "./lineReader";
import { scanLine, type Picture } from "./scanLine";
import { findStripes } from "./stripes";

/** Where lines cross the bars, from one end of them (-1) to the other (1). */
const HEIGHTS = [-0.8, -0.6, -0.4, -0.2, 0, 0.2, 0.4, 0.6, 0.8];
/** In radians. Seen from a corner, a code does not run square to its bars. */
const SLANTS = [0, 0.1, -0.1];

/**
 * The five digits printed after `mainCode` (its 12 or 13 digits), wherever it
 * lies in the picture and whichever way up. Null unless they are certain.
 */
export function readAddOn(picture: Picture, mainCode: string): string | null {
  if (!/^\d{12,13}$/.test(mainCode)) return null;
  const read = lineReader(mainCode.padStart(13, "0"));
  const areas = findStripes(picture);
  const readings: string[] = [];
  for (const slant of SLANTS) {
    for (const { x, y, angle, reach } of areas) {
      for (const height of HEIGHTS) {
        const line = scanLine(
          picture,
          x - Math.sin(angle) * reach * height,
          y + Math.cos(angle) * reach * height,
          angle + slant,
        );
        const reading = read(line);
        if (reading) readings.push(reading);
      }
    }
    // The checksum alone passes one bad reading in 32, and two issues of a
    // series may both be in view: so two lines must agree, and none differ.
    if (readings.length >= 2)
      return new Set(readings).size === 1 ? readings[0]! : null;
  }
  return null;
}
