import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  compareVersions,
  isConflictCopy,
  jpegSize,
  merge,
  tombstoneOf,
} from "..";
import {
  createItem,
  createJpeg,
  createReminder,
  editRecord,
} from "../../../test/support/records";

const MERGE_TIME = 9000;
const original = createItem();

function mergeRecords(stored, received, kind = "item") {
  const getStored = ({ record }) =>
    record.id === stored.id ? { kind, record: stored } : undefined;
  const result = merge([{ kind, record: received }], getStored, MERGE_TIME);
  return {
    winner: result.winners[0]?.record ?? stored,
    copies: result.copies.map(({ record }) => record),
  };
}

describe("merge", () => {
  const earlierEdit = editRecord(original, "a", 2000, { notes: "Earlier" });
  const laterEdit = editRecord(original, "b", 3000, { notes: "Later" });

  test("the later updatedAt wins", () => {
    expect(mergeRecords(laterEdit, earlierEdit).winner).toBe(laterEdit);
  });

  test("a concurrent loser becomes a deleted conflict copy", () => {
    const [copy] = mergeRecords(earlierEdit, laterEdit).copies;
    expect(copy).toMatchObject({ notes: "Earlier", deletedAt: MERGE_TIME });
    expect(isConflictCopy(copy)).toBe(true);
  });

  test("an ancestor of the winner is not copied", () => {
    expect(mergeRecords(original, laterEdit).copies).toEqual([]);
  });

  test("a loser with the winner's content is not copied", () => {
    const sameEdit = editRecord(original, "a", 2000, { notes: "Later" });
    expect(mergeRecords(sameEdit, laterEdit).copies).toEqual([]);
  });

  test("a deleted loser is not copied", () => {
    const deletion = editRecord(original, "a", 2000, { deletedAt: 2000 });
    expect(mergeRecords(deletion, laterEdit).copies).toEqual([]);
  });

  test("a losing reminder is not copied", () => {
    const reminder = createReminder();
    const first = editRecord(reminder, "a", 2000, { note: "First" });
    const second = editRecord(reminder, "b", 3000, { note: "Second" });
    expect(mergeRecords(first, second, "reminder").copies).toEqual([]);
  });

  const versionArbitrary = fc
    .record({
      deviceId: fc.constantFrom("a", "b"),
      updatedAt: fc.constantFrom(2000, 2001),
      notes: fc.constantFrom("x", "y"),
      deletedAt: fc.constantFrom(null, null, 2000),
      isPurged: fc.constantFrom(false, false, true),
    })
    .map(({ deviceId, updatedAt, isPurged, ...changes }) => {
      const record = editRecord(original, deviceId, updatedAt, changes);
      return isPurged ? tombstoneOf(record) : record;
    });

  test("the result does not depend on which side stores which version", () => {
    const property = fc.property(versionArbitrary, versionArbitrary, (a, b) => {
      expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test("key order does not make two versions differ", () => {
    const reordered = Object.fromEntries(Object.entries(laterEdit).reverse());
    expect(compareVersions(laterEdit, reordered)).toBe(0);
  });
});

describe("jpegSize", () => {
  test("reads the width and height", () => {
    const size = { width: 24, height: 16 };
    expect(jpegSize(createJpeg(size))).toEqual(size);
  });

  test("returns null for a header that is cut off", () => {
    expect(jpegSize(createJpeg().subarray(0, 40))).toBeNull();
  });
});
