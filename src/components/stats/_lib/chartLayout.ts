import type { Snapshot } from "./snapshots";

/** Normalized to 0..1: `x` from the first day to the last, `y` from top to bottom. */
export interface Point {
  x: number;
  y: number;
}

export interface ChartLayout {
  /** One polyline for each sequence of consecutive snapshots in the charted currency. */
  segments: Point[][];
  /** Value-axis ticks, highest first. */
  ticks: { value: number; y: number }[];
  first: Snapshot;
  last: Snapshot;
}

const TARGET_INTERVAL_COUNT = 3;
const MIN_INTERVAL_COUNT = 2;
/** The smallest tick step as a fraction of the maximum, so that a negligible change is drawn flat. */
const MIN_STEP_FRACTION = 0.02;

/** Rounds `step` up to an integer that is 1, 2 or 5 times a power of ten. */
function roundTickStep(step: number) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(step, 1)));
  const multiplier = [1, 2, 5].find((factor) => factor * magnitude >= step);
  return (multiplier ?? 10) * magnitude;
}

function computeValueAxis(values: readonly number[]) {
  const maxValue = Math.max(...values);
  const minValue = Math.min(...values);
  const lowerBound = minValue === maxValue ? 0 : minValue;
  const step = roundTickStep(
    Math.max(
      (maxValue - lowerBound) / TARGET_INTERVAL_COUNT,
      maxValue * MIN_STEP_FRACTION,
    ),
  );
  const axisMin = Math.floor(lowerBound / step) * step;
  const intervalCount = Math.max(
    MIN_INTERVAL_COUNT,
    Math.ceil((maxValue - axisMin) / step),
  );
  return { axisMax: axisMin + intervalCount * step, step, intervalCount };
}

/** Returns null if no snapshot is in `currency`. Amounts are converted to floats for drawing only. */
export function computeChartLayout(
  snapshots: readonly Snapshot[],
  currency: string,
): ChartLayout | null {
  const charted = snapshots.filter(
    (snapshot) => snapshot.currency === currency,
  );
  const first = charted.at(0);
  const last = charted.at(-1);
  if (!first || !last) return null;

  // A date-only string parses as UTC, so DST does not affect the spacing.
  const startTime = Date.parse(first.date);
  const duration = Date.parse(last.date) - startTime;
  const { axisMax, step, intervalCount } = computeValueAxis(
    charted.map(({ totalValue }) => Number(totalValue)),
  );

  const segments: Point[][] = [];
  snapshots.forEach((snapshot, index) => {
    if (snapshot.currency !== currency) return;
    if (snapshots[index - 1]?.currency !== currency) segments.push([]);
    segments.at(-1)?.push({
      x:
        duration === 0 ? 1 : (Date.parse(snapshot.date) - startTime) / duration,
      y: (axisMax - Number(snapshot.totalValue)) / (intervalCount * step),
    });
  });
  const ticks = Array.from({ length: intervalCount + 1 }, (_, index) => ({
    value: axisMax - index * step,
    y: index / intervalCount,
  }));
  return { segments, ticks, first, last };
}
