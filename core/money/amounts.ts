/** An amount as stored: two decimals, and small enough that cents times quantity is a safe integer. */
export const STORED_AMOUNT = /^(?:0|[1-9]\d{0,8})\.\d\d$/;

/** An amount with two decimals, as a whole number of cents. */
export function toCents(amount: string): number {
  return Number(amount.replace(".", ""));
}

export function fromCents(cents: number | bigint): string {
  const digits = String(cents < 0 ? -cents : cents).padStart(3, "0");
  return `${cents < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Shares that add up to exactly `total`. The first ones carry the odd cents. */
export function splitAmount(total: string, shares: number): string[] {
  const cents = toCents(total);
  const each = Math.floor(cents / shares);
  return Array.from({ length: shares }, (_, index) =>
    fromCents(each + (index < cents % shares ? 1 : 0)),
  );
}
