/** The part of a number that counts up, with what surrounds it: "OP01-" 025 "/165". */
export interface Counter {
  prefix: string;
  value: number;
  /** How many digits to pad to with zeros. */
  width: number;
  suffix: string;
}

const COUNTED = /^([^/]*[^\d/]|)(\d{1,9})([^\d/]*(?:\/.*)?)$/;
const FRACTIONS: Record<string, string> = { "¼": ".25", "½": ".5", "¾": ".75" };

/** The value of "-1", "½" or "23.2", which stand between the counted numbers. */
export function parseIrregularNumber(number: string): number | null {
  const decimal = number.replace(/[¼½¾]/, (sign) => FRACTIONS[sign] ?? "");
  return /^(-\d|\d*\.\d)/.test(decimal) ? parseFloat(decimal) : null;
}

export function parseCounter(number: string): Counter | null {
  const [, prefix = "", digits, suffix = ""] = COUNTED.exec(number) ?? [];
  if (!digits || parseIrregularNumber(number) !== null) return null;
  const width = digits.startsWith("0") ? digits.length : 1;
  return { prefix, value: Number(digits), width, suffix };
}

/** Another number, written the way this one is. */
export function formatCounter(
  { prefix, width, suffix }: Counter,
  value: number,
) {
  return prefix + String(value).padStart(width, "0") + suffix;
}
