import { readCode, upcEAsGtin } from "@rafta/core/codes";

export const TICK_MS = 125;

/** expo-camera repeats a motionless code only every 500 to 800 ms. */
const TICKS_TO_LEAVE = 10;

interface Reading {
  type: string;
  data: string;
}

/**
 * Turns the camera's stream of readings into scans: one each time a code
 * enters the frame. Time is counted in ticks, not by the clock, so that a busy
 * or sleeping app does not take a code that never moved for a new one.
 */
export function createScanFilter() {
  const ticksUnseen = new Map<string, number>();
  return {
    /** The code, if this reading is a new scan. */
    addReading({ type, data }: Reading): string | null {
      // Only the camera knows a UPC-E from an EAN-8 with the same digits.
      const expanded = type === "upc_e" ? upcEAsGtin(data) : null;
      const isMisread = expanded && expanded !== readCode(data).gtin13;
      const { kind, gtin13, code } = readCode(isMisread ? expanded : data);
      if (!gtin13 || kind === "jp_book_price") return null;
      const isNew = !ticksUnseen.has(gtin13);
      ticksUnseen.set(gtin13, 0);
      return isNew ? code : null;
    },
    advanceTick() {
      for (const [gtin13, ticks] of ticksUnseen) {
        if (ticks + 1 < TICKS_TO_LEAVE) ticksUnseen.set(gtin13, ticks + 1);
        else ticksUnseen.delete(gtin13);
      }
    },
  };
}
