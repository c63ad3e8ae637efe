import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { computeChartLayout } from "../_lib/chartLayout";

function createSnapshot(date, value, currency = "TRY") {
  return { date, totalValue: value.toFixed(2), itemCount: 1, currency };
}

function computeDailyLayout(values) {
  const snapshots = values.map((value, index) =>
    createSnapshot(
      new Date(Date.UTC(2021, 0, 1 + index)).toJSON().slice(0, 10),
      value,
    ),
  );
  return computeChartLayout(snapshots, "TRY");
}

it("positions a single snapshot at the right edge", () => {
  expect(computeDailyLayout([15]).segments).toEqual([[{ x: 1, y: 0 }]]);
});

it.each([
  { values: [15], expected: [15, 10, 5, 0] },
  { values: [1234, 5678], expected: [6000, 4000, 2000, 0] },
  { values: [0, 0], expected: [2, 1, 0] },
])("uses the ticks $expected for $values", ({ values, expected }) => {
  const { ticks } = computeDailyLayout(values);
  expect(ticks.map(({ value }) => value)).toEqual(expected);
});

it("draws a negligible change in a large total as nearly flat", () => {
  const [[before, after]] = computeDailyLayout([50_000, 50_001]).segments;
  expect(after.y).toBeCloseTo(before.y, 2);
});

it("spaces points by calendar days across a DST change", () => {
  const dates = ["2026-03-07", "2026-03-08", "2026-03-09", "2026-03-17"];
  const snapshots = dates.map((date) => createSnapshot(date, 1));
  const [segment] = computeChartLayout(snapshots, "TRY").segments;
  expect(segment.map(({ x }) => x)).toEqual([0, 0.1, 0.2, 1]);
});

describe("with snapshots in two currencies", () => {
  const snapshots = [
    createSnapshot("2026-01-01", 10, "USD"),
    createSnapshot("2026-01-02", 20, "USD"),
    createSnapshot("2026-01-03", 9000, "TRY"),
    createSnapshot("2026-01-05", 30, "USD"),
  ];

  it("breaks the line at the other currency", () => {
    const { segments } = computeChartLayout(snapshots, "USD");
    expect(segments.map((segment) => segment.map(({ x }) => x))).toEqual([
      [0, 0.25],
      [1],
    ]);
  });

  it("scales the axis to the charted currency only", () => {
    expect(computeChartLayout(snapshots, "USD").ticks[0].value).toBe(30);
  });

  it("returns null for a currency with no snapshots", () => {
    expect(computeChartLayout(snapshots, "EUR")).toBeNull();
  });
});

describe("for one day to five years of arbitrary values", () => {
  const amount = fc.integer({ min: 0, max: 2e9 }).map((cents) => cents / 100);
  const layouts = fc
    .oneof(
      fc.array(amount, { minLength: 1, maxLength: 3 }),
      fc.array(amount, { minLength: 1826, maxLength: 1826 }),
    )
    .map(computeDailyLayout);
  const options = { seed: 7, numRuns: 60 };

  it("keeps every point inside the plot", () => {
    fc.assert(
      fc.property(layouts, ({ segments }) => {
        const coordinates = segments.flat().flatMap(({ x, y }) => [x, y]);
        expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...coordinates)).toBe(1);
      }),
      options,
    );
  });

  it("uses three to five ticks", () => {
    fc.assert(
      fc.property(layouts, ({ ticks }) => {
        expect([3, 4, 5]).toContain(ticks.length);
      }),
      options,
    );
  });
});
