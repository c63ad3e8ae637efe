import { afterEach, beforeEach, expect, it, vi } from "vitest";
import {
  combineDateAndTime,
  getDefaultFireTime,
  listDatePresets,
} from "../_lib/fireTime";

beforeEach(() => {
  vi.stubEnv("TZ", "America/New_York");
});
afterEach(() => vi.unstubAllEnvs());

it.each([
  ["before midnight", "2026-01-05T23:59-05:00", "2026-01-06T10:00-05:00"],
  ["at midnight", "2026-01-06T00:00-05:00", "2026-01-07T10:00-05:00"],
  ["before DST starts", "2026-03-07T23:30-05:00", "2026-03-08T10:00-04:00"],
  ["before DST ends", "2026-11-01T00:30-04:00", "2026-11-02T10:00-05:00"],
])("defaults to 10:00 on the next local day %s", (_, now, expected) => {
  expect(getDefaultFireTime(new Date(now))).toEqual(new Date(expected));
});

it("keeps the local time for presets across a DST change", () => {
  const now = new Date("2026-03-07T09:15:42-05:00");
  expect(
    listDatePresets(now).map(({ date }) => combineDateAndTime(date, now)),
  ).toEqual([
    new Date("2026-03-07T09:15-05:00"),
    new Date("2026-03-08T09:15-04:00"),
    new Date("2026-03-14T09:15-04:00"),
    new Date("2026-04-07T09:15-04:00"),
  ]);
});

it("moves a time in the DST gap one hour forward", () => {
  const date = new Date("2026-03-08T12:00-04:00");
  const time = new Date("2026-03-01T02:30-05:00");
  expect(combineDateAndTime(date, time)).toEqual(
    new Date("2026-03-08T03:30-04:00"),
  );
});
