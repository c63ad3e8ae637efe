const digitAt = (digits: string, index: number) =>
  digits.charCodeAt(index) - 48;

/** Completes an EAN or UPC of any length. */
export function withCheckDigit(body: string): string {
  let sum = 0;
  for (let index = 0; index < body.length; index++) {
    sum += digitAt(body, index) * ((body.length - index) % 2 ? 3 : 1);
  }
  return body + ((10 - (sum % 10)) % 10);
}

export function passesCheck(digits: string): boolean {
  return withCheckDigit(digits.slice(0, -1)) === digits;
}

export function isbn10AsGtin(isbn: string): string | null {
  let sum = isbn[9] === "X" ? 10 : digitAt(isbn, 9);
  for (let index = 0; index < 9; index++) {
    sum += digitAt(isbn, index) * (10 - index);
  }
  return sum % 11 ? null : withCheckDigit(`978${isbn.slice(0, 9)}`);
}

/** A UPC-E is a UPC-A with a run of zeros left out. Its seventh digit says where. */
export function upcEAsGtin(short: string): string | null {
  if (!/^[01]\d{7}$/.test(short)) return null;
  const place = digitAt(short, 6);
  const cut = place < 3 ? 3 : Math.min(place, 5) + 1;
  const omitted =
    place < 3 ? `${place}0000` : place < 5 ? "00000" : `0000${place}`;
  const gtin = `0${short.slice(0, cut)}${omitted}${short.slice(cut, 6)}${short[7]}`;
  return passesCheck(gtin) ? gtin : null;
}
