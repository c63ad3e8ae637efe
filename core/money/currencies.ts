interface Currency {
  /** Shown before an amount. No two currencies share one. */
  sign?: string;
  /** Other ways people write it, in capitals. Several currencies may share one. */
  spellings?: readonly string[];
  regions: string;
}

const TABLE: Record<string, Currency> = {
  TRY: { sign: "₺", spellings: ["TL"], regions: "TR" },
  USD: { sign: "$", spellings: ["US$"], regions: "US" },
  EUR: {
    sign: "€",
    regions:
      "AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK",
  },
  GBP: { sign: "£", regions: "GB GG IM JE" },
  JPY: { sign: "¥", spellings: ["円", "JP¥"], regions: "JP" },
  AED: { regions: "AE" },
  ARS: { spellings: ["$"], regions: "AR" },
  AUD: { sign: "A$", spellings: ["$", "AU$"], regions: "AU" },
  AZN: { sign: "₼", regions: "AZ" },
  BRL: { sign: "R$", regions: "BR" },
  CAD: { sign: "CA$", spellings: ["$", "C$"], regions: "CA" },
  CHF: { regions: "CH LI" },
  CLP: { spellings: ["$"], regions: "CL" },
  CNY: { sign: "CN¥", spellings: ["¥", "元"], regions: "CN" },
  CZK: { spellings: ["KČ"], regions: "CZ" },
  DKK: { spellings: ["KR"], regions: "DK" },
  HKD: { sign: "HK$", spellings: ["$"], regions: "HK" },
  HUF: { spellings: ["FT"], regions: "HU" },
  IDR: { spellings: ["RP"], regions: "ID" },
  ILS: { sign: "₪", regions: "IL" },
  INR: { sign: "₹", regions: "IN" },
  KRW: { sign: "₩", regions: "KR" },
  MXN: { sign: "MX$", spellings: ["$"], regions: "MX" },
  MYR: { spellings: ["RM"], regions: "MY" },
  NOK: { spellings: ["KR"], regions: "NO" },
  NZD: { sign: "NZ$", spellings: ["$"], regions: "NZ" },
  PHP: { sign: "₱", regions: "PH" },
  PLN: { spellings: ["ZŁ"], regions: "PL" },
  RON: { spellings: ["LEI"], regions: "RO" },
  RUB: { sign: "₽", regions: "RU" },
  SAR: { regions: "SA" },
  SEK: { spellings: ["KR"], regions: "SE" },
  SGD: { sign: "S$", spellings: ["$"], regions: "SG" },
  THB: { sign: "฿", regions: "TH" },
  TWD: { sign: "NT$", spellings: ["$"], regions: "TW" },
  UAH: { sign: "₴", regions: "UA" },
  ZAR: { regions: "ZA" },
};

/** ISO 4217 codes to choose from, the most collected-in first. An item may hold any other. */
export const CURRENCIES: readonly string[] = Object.keys(TABLE);

export function currencyForRegion(region: string | null | undefined): string {
  const usesIt = (code: string) =>
    TABLE[code]?.regions.split(" ").includes(region ?? "");
  return CURRENCIES.find(usesIt) ?? "USD";
}

/** "₺", or the code itself for a currency with no sign of its own. */
export function currencySign(currency: string): string {
  return TABLE[currency]?.sign ?? currency;
}

const CURRENCY_BY_SIGN = new Map(
  CURRENCIES.map((currency) => [currencySign(currency), currency]),
);

function hasSpelling(currency: string, spelling: string): boolean {
  return TABLE[currency]?.spellings?.includes(spelling) ?? false;
}

/**
 * The currency that a typed sign or code names, or null when it is unknown or
 * could be several. To someone pricing in Canadian dollars, "$" means those.
 */
export function currencyOfSign(text: string, inUse?: string): string | null {
  const sign = text.toUpperCase();
  if (sign === inUse || sign in TABLE) return sign;
  if (inUse && hasSpelling(inUse, sign)) return inUse;
  const signOwner = CURRENCY_BY_SIGN.get(sign);
  if (signOwner) return signOwner;
  const candidates = CURRENCIES.filter((code) => hasSpelling(code, sign));
  return candidates.length === 1 ? candidates[0]! : null;
}
