export const transfer = {
  import: {
    title: "Import",
    introTitle: "Bring the list you already have",
    introMessage:
      "Choose a CSV from a spreadsheet or another app, or a Rafta export. You see a preview before anything is added.",
    limits: "CSV or JSON, up to {rows, number} rows and {megabytes}\u00A0MB",
    chooseFile: "Choose file",
    changeFile: "Change file",
    rows: "{count, plural, one {# row} other {# rows}}",
    confirm: "Import {count, plural, one {# item} other {# items}}",
  },
  errors: {
    readFailed:
      "This file could not be opened. If it is in cloud storage, download it to your phone and try again.",
    tooLarge:
      "This file is larger than {megabytes} MB. Split it into smaller files and import them one by one.",
    tooManyRows:
      "This file has more than {rows, number} rows. Split it into smaller files and import them one by one.",
    tooManyColumns:
      "This file has more than {columns} columns. Delete the ones you do not need and try again.",
    workbook:
      "Rafta cannot open workbooks. In Excel or Numbers, save the sheet as CSV UTF-8 and choose that file.",
    notUtf8:
      "This file is not UTF-8 text, so its letters would come out garbled. Save it as CSV UTF-8 and choose it again.",
    noRows: "This file has no rows to import. Choose another file.",
    malformedQuotes:
      "Row {row, number} has a quotation mark out of place, or the file is cut off there. Fix that row, or save the file again from your spreadsheet.",
    malformedJson:
      "This JSON file is cut off or has a syntax error, such as a stray comma. Fix it or export it again.",
    unknownJson:
      "This JSON file has no list of items. Choose a Rafta export, or export a CSV from the other app.",
    newerVersion:
      "A newer version of Rafta made this file. Update the app, then try again.",
  },
  questions: {
    type: "What kind of items are these?",
    typeForSomeRows: "What kind of items are the rows with no type?",
    decimalMark: "How does “{column}” write prices such as {value}?",
    dateOrder: "How does “{column}” write dates such as {value}?",
    decimalPoint: "Decimal point",
    decimalComma: "Decimal comma",
    dayFirst: "Day first",
    monthFirst: "Month first",
    duplicateHeader: "Which “{column}” column should fill {field}?",
    needsTitle: "Choose the column that holds the titles.",
    needsType: "Choose a type to see the preview.",
    needsAnswer: "Answer the question about “{column}” to continue.",
  },
  columns: {
    title: "Columns",
    change: "Change columns",
    numbered: "Column {number}",
    allUsed: "Every column will be imported.",
    omittedList: "Left out: {columns}",
    omitted: "Left out",
    omit: "Leave out",
    native: "Rafta’s own data",
    onWishlist: "On the wishlist (yes or no)",
    titleFromSeries: "Build titles from series and number",
    hasHeader: "Row {row, number} holds the column names",
    rowsAboveHeader: "The rows above it are left out.",
    currency: "Prices with no currency are in",
    changeCurrency: "Currency: {currency}",
  },
  preview: {
    title: "Preview",
    valid: "{count, number} valid",
    invalid: "{count, number} invalid",
    importedBefore: "{count, number} imported before",
    warnings: "{count, plural, one {# value} other {# values}} to check",
    importAgain: "Import them again",
    importAgainDetail:
      "Rows imported before are skipped, unless you add them as new items.",
    moreRows: "and {count, plural, one {# more row} other {# more rows}}",
  },
  diagnostics: {
    row: "Row {row, number}",
    missingTitle: "missing title",
    invalidType: "invalid type",
    importedBefore: "imported before",
    invalidAmount: "not a price with up to 2 decimals",
    invalidDate: "not a date with a 4-digit year",
    invalidNumber: "not a whole number in range",
    unknownValue: "not recognised",
    overLimit: "too long for its field",
    otherCurrency: "not in the item’s currency",
    lostDigits: "rounded by a spreadsheet, so digits are lost",
    extraCells: "more cells than columns, so values may have shifted",
    missingCells: "too few cells, so the file may be cut off",
    notesTruncated: "notes are full, so this was left out",
  },
  summary: {
    title: "Import finished",
    nothingAdded: "Nothing was added",
    added: "{count, number} added",
    skipped: "{count, number} skipped",
    skippedHeading: "Skipped",
    warningsHeading: "Added, with the value kept in Notes",
    importedBeforeHeading: "Already in Rafta",
    missingPhotos:
      "{count, plural, one {# photo is} other {# photos are}} no longer on this phone or in your backup, and could not be brought back.",
    viewItems: "View collection",
    importAnother: "Import another file",
  },
  export: {
    title: "Export",
    format: "Format",
    formats: { csv: "CSV", json: "JSON" },
    formatDetails: {
      csv: "Opens in Excel, Numbers and Google Sheets",
      json: "Best for a backup",
    },
    scope: "Items",
    scopes: { all: "All", owned: "Collection only", wishlist: "Wishlist only" },
    photos:
      "The file names your photos but does not contain them. Photos are backed up by sync, when you are signed in.",
    confirm: "Export file",
    partsTitle: "Parts",
    partsMessage:
      "Your export has {count, number} parts, each small enough to import again. Save every one.",
    part: "Part {number} of {count}",
    nextPart: "Export part {number} of {count}",
    failed:
      "Could not export. Your phone’s storage may be full: free some space and try again.",
    emptyTitle: "Nothing to export yet",
    emptyMessage: "Once you add items, you can take them all out here.",
    addItem: "Add an item",
  },
};
