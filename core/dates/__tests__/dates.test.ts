import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { LANGUAGES } from "../../text";
import { formatCalendarDate, parseCalendarDate } from "..";

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["1993", "1993"],
  ["May 1993", "1993-05"],
  ["MAYIS 1993", "1993-05"],
  ["subat 2020", "2020-02"],
  ["1993 Ağu", "1993-08"],
  ["5/1993", "1993-05"],
  ["05.1993", "1993-05"],
  ["1993-5", "1993-05"],
  ["Nov 07, 2012", "2012-11-07"],
  ["Sept. 3rd, 2012", "2012-09-03"],
  ["12 EKİM 1993", "1993-10-12"],
  ["7-Nov-2012", "2012-11-07"],
  ["03.04.2019", "2019-04-03"],
  ["1.02.2020", "2020-02-01"],
  ["25/12/2019", "2019-12-25"],
  ["12/25/2019", "2019-12-25"],
  ["04/04/2019", "2019-04-04"],
  ["2021/04/01", "2021-04-01"],
  ["20210401", "2021-04-01"],
  ["2021年4月1日", "2021-04-01"],
  ["2021-04-01T23:30:00.000-07:00", "2021-04-01"],
  ["2023-02-28", "2023-02-28"],
  ["2024-02-29", "2024-02-29"],
  ["2023-06-00", "2023-06"],
  ["2023-00-00", "2023"],
  ["0000-00-00", null],
  [" ", null],
])("%j is the date %s", (text, date) => {
  expect(parseCalendarDate(text)).toEqual({ ok: true, date });
});

test.each([
  "2023-02-29",
  "31.04.2020",
  "2020-13",
  "2023-00-05",
  "93",
  "1093",
  "3/4/19",
  "May",
  "Ma 1993",
  "May June 1993",
  "1993-1994",
  "5 1993 12",
  "Spring 1993",
  "1 2 3 1993",
])("%j is not a date", (text) => {
  expect(parseCalendarDate(text)).toEqual({ ok: false, problem: "notADate" });
});

test("a date that reads both ways needs an order", () => {
  const read = (order) => parseCalendarDate("03/04/2019", { order });
  expect(read(undefined)).toEqual({ ok: false, problem: "ambiguous" });
  expect(read("dayFirst")).toMatchObject({ date: "2019-04-03" });
  expect(read("monthFirst")).toMatchObject({ date: "2019-03-04" });
});

test("a given order is never swapped to make a date fit", () => {
  expect(parseCalendarDate("15.11.1998", { order: "monthFirst" }).ok).toBe(
    false,
  );
});

test("a date is shown at its own precision", () => {
  expect(formatCalendarDate("1993", "en")).toBe("1993");
  expect(formatCalendarDate("1993-05", "en")).toBe("May 1993");
  expect(formatCalendarDate("1993-05-02", "tr")).toBe("2 Mayıs 1993");
});

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "1 April stays 1 April in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    expect(parseCalendarDate("1 April 2021")).toMatchObject({
      date: "2021-04-01",
    });
    expect(formatCalendarDate("2021-04-01", "en")).toBe("1 April 2021");
  },
);

test.each(LANGUAGES)("a date shown in %s reads back the same", (language) => {
  const anyDay = fc.date({
    min: new Date("1800-01-01"),
    max: new Date("2199-12-31"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(anyDay, fc.constantFrom(4, 7, 10), (day, length) => {
      const date = day.toISOString().slice(0, length);
      expect(parseCalendarDate(formatCalendarDate(date, language))).toEqual({
        ok: true,
        date,
      });
    }),
    { seed: 5, numRuns: 500 },
  );
});
