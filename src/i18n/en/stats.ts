export const stats = {
  totalValue: "Total value",
  totalItems: "Total items",
  count: "{count, number}",
  atPurchasePrice:
    "{count, plural, one {# item} other {# items}} counted at purchase price",
  unpriced: "{count, plural, one {# item has} other {# items have}} no price",
  otherCurrencies:
    "{count, plural, one {# item} other {# items}} in other currencies",
  byType: "By type",
  byCondition: "By condition",
  noCondition: "Not set",
  chart: {
    title: "Value over time",
    firstDay:
      "Starting at {to}. The chart gains a point each day you open Rafta.",
    unchanged: "Unchanged at {to} compared with {date}.",
    up: "Up {change} since {date}, from {from} to {to}.",
    down: "Down {change} since {date}, from {from} to {to}.",
  },
  snapshotFailed:
    "Today’s total could not be saved to the chart. Your phone’s storage may be full.",
  empty: {
    title: "Nothing to count yet",
    message: "Add items to see what your collection is worth and how it grows.",
    add: "Add items",
  },
};
