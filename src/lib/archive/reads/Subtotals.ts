import { fromCents } from "@rafta/core/money";
import { CATEGORIES, type Category } from "../storage/categories";
import {
  decodeCurrency,
  NO_VALUE,
  type ItemTable,
} from "../storage/itemColumns";
import type { Totals } from "../types";

/** One row adds less than 2^50 cents, so a sum below this stays a safe integer. */
const CARRY_THRESHOLD = 2 ** 52;

interface Subtotal {
  category: Category;
  currency: string;
  count: number;
  /** The exact sum is `cents + carriedCents`. */
  cents: number;
  carriedCents: bigint;
}

/** The count and value of a set of rows, per currency and category. */
export class Subtotals {
  readonly columnNames = ["category", "currency", "cents", "quantity"] as const;
  private readonly subtotals = new Map<number, Subtotal>();

  constructor(
    private readonly table: ItemTable,
    rows: ArrayLike<number>,
  ) {
    this.accumulateRows(rows, 1);
  }

  addRows(rowIndexes: readonly number[]): void {
    this.accumulateRows(rowIndexes, 1);
  }

  removeRows(rowIndexes: readonly number[]): void {
    this.accumulateRows(rowIndexes, -1);
  }

  getTotals(isIncluded: (category: Category) => boolean = () => true): Totals {
    const totals: Totals = { count: 0, byCurrency: {} };
    const centsByCurrency: Record<string, bigint> = {};
    this.subtotals.forEach((subtotal) => {
      const { category, currency, count, cents, carriedCents } = subtotal;
      if (count === 0 || !isIncluded(category)) return;
      const total = (totals.byCurrency[currency] ??= {
        count: 0,
        value: "",
        atPurchasePrice: 0,
        unpriced: 0,
      });
      totals.count += count;
      total.count += count;
      if (category.priceSource === "none") total.unpriced += count;
      if (category.priceSource === "purchasePrice") {
        total.atPurchasePrice += count;
      }
      centsByCurrency[currency] =
        (centsByCurrency[currency] ?? 0n) + BigInt(cents) + carriedCents;
    });
    for (const [currency, total] of Object.entries(totals.byCurrency)) {
      total.value = fromCents(centsByCurrency[currency]!);
    }
    return totals;
  }

  private accumulateRows(rows: ArrayLike<number>, sign: 1 | -1): void {
    const { category, currency, cents, quantity } = this.table.columns;
    const categoryCount = CATEGORIES.length;
    const rowCount = rows.length;
    for (let position = 0; position < rowCount; position++) {
      const rowIndex = rows[position]!;
      const key = currency[rowIndex]! * categoryCount + category[rowIndex]!;
      const subtotal =
        this.subtotals.get(key) ?? this.createSubtotal(key, rowIndex);
      if (!subtotal) continue;
      subtotal.count += sign;
      if (cents[rowIndex] === NO_VALUE) continue;
      const sum =
        subtotal.cents + sign * cents[rowIndex]! * quantity[rowIndex]!;
      const isCarried = sum > CARRY_THRESHOLD || sum < -CARRY_THRESHOLD;
      if (isCarried) subtotal.carriedCents += BigInt(sum);
      subtotal.cents = isCarried ? 0 : sum;
    }
  }

  /** Returns null for a row without a live item. */
  private createSubtotal(key: number, rowIndex: number): Subtotal | null {
    const { columns } = this.table;
    const category = CATEGORIES[columns.category[rowIndex]!];
    if (!category) return null;
    const subtotal = {
      category,
      currency: decodeCurrency(columns.currency[rowIndex]!),
      count: 0,
      cents: 0,
      carriedCents: 0n,
    };
    this.subtotals.set(key, subtotal);
    return subtotal;
  }
}
