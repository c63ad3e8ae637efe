import type { RowState } from "./types";

/** Anything but printable Latin text, which is already normalized. */
const NON_LATIN_OR_CONTROL = /[^ -~\u00a1-\u02ff]/;
const SPACES_AND_CONTROLS = /[\0-\x20\u00a0\u202f]+/g;

/** Composes accents, and replaces line breaks, control characters and no-break spaces with a space. */
export function normalizeLine(cell: string, { isExported }: RowState): string {
  if (isExported || !NON_LATIN_OR_CONTROL.test(cell)) return cell;
  return cell.normalize("NFC").replace(SPACES_AND_CONTROLS, " ").trim() || cell;
}

/** Removes the formatting around an issue or card number: "#45" and "45.0" become "45". */
export function normalizeItemNumber(cell: string): string {
  return cell.replace(/^#\s*(?=\S)/, "").replace(/^(\d+)[.,]00?$/, "$1");
}

/** The result of a failed formula, in English and in Turkish. */
const FORMULA_ERROR =
  /^#(N\/A|YOK|(NAME|AD)\?|(DIV\/0|VALUE|REF|NUM|NULL|SPILL|ERROR|SAYI\/0|DEĞER|BAŞV|SAYI|BOŞ|TAŞMA)!)$/;

export function isFormulaError(cell: string): boolean {
  return cell[0] === "#" && FORMULA_ERROR.test(cell);
}

export function formatNoteLine(header: string | undefined, value: string) {
  return header ? `${header}: ${value}` : value;
}
