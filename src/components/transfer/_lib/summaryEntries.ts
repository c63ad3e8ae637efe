import type { Diagnostic, ImportResult } from "@/lib/transfer";

type HeadingKey =
  "skippedHeading" | "warningsHeading" | "importedBeforeHeading";

/** The diagnostics of `result` under their headings, with those that need action first. */
export function listSummaryEntries({ skipped, warnings }: ImportResult) {
  const isImportedBefore = ({ reason }: Diagnostic) =>
    reason === "importedBefore";
  const groups: [HeadingKey, Diagnostic[]][] = [
    ["skippedHeading", skipped.filter((skip) => !isImportedBefore(skip))],
    ["warningsHeading", warnings],
    ["importedBeforeHeading", skipped.filter(isImportedBefore)],
  ];
  return groups.flatMap(([headingKey, diagnostics]) =>
    diagnostics.length > 0 ? [headingKey, ...diagnostics] : [],
  );
}
