import type { Stamps } from "@rafta/core/records";
import type { EntryStore, StoredValues } from "../storage/EntryStore";
import type { ArchiveOptions } from "../types";

const VALUE_NAME = "clockOffset";

/** Network latency changes the offset at every sync. Smaller changes are not stored. */
const OFFSET_TOLERANCE_MS = 1000;

/** The device's clock, corrected by its last known offset from the server's. */
export function createClock(
  { deviceId, now = () => Date.now() }: ArchiveOptions,
  entryStore: EntryStore,
  storedValues: StoredValues,
) {
  let storedOffset = Number(storedValues.get(VALUE_NAME)?.[0]) || 0;
  let offset = storedOffset;
  const getTime = () => Math.max(0, Math.round(now() + offset));

  return {
    getTime,

    createEditStamps(id: string, previous?: Stamps): Stamps {
      const updatedAt = Math.max(getTime(), (previous?.updatedAt ?? 0) + 1);
      return {
        id,
        createdAt: previous?.createdAt ?? updatedAt,
        updatedAt,
        deletedAt: null,
        edits: { ...previous?.edits, [deviceId]: updatedAt },
      };
    },

    async setOffset(milliseconds: number): Promise<void> {
      offset = milliseconds;
      if (Math.abs(offset - storedOffset) < OFFSET_TOLERANCE_MS) return;
      await entryStore.writeValue(VALUE_NAME, [String(milliseconds)]);
      storedOffset = milliseconds;
    },
  };
}

export type Clock = ReturnType<typeof createClock>;
