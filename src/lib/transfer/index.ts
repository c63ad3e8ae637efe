export {
  EXPORT_SCOPES,
  planExport,
  serializePart,
  type ExportOptions,
  type ExportPart,
} from "./export/exportParts";
export { FILE_FORMATS, FILE_LIMITS } from "./fileFormat";
export * from "./mapping/editMapping";
export * from "./mapping/inspectMapping";
export type { Ambiguity } from "./mapping/notation";
export { proposeMapping } from "./mapping/proposeMapping";
export {
  hasSeriesField,
  isAssignableField,
  type Field,
  type Mapping,
} from "./mapping/types";
export { planImport, type ImportContext, type ImportPlan } from "./planImport";
export type { ParsedRow } from "./rows/rowParser";
export type { Diagnostic } from "./rows/types";
export { runImport, type ImportResult } from "./runImport";
export * from "./table/columns";
export { ImportFileError } from "./table/ImportFileError";
export { readTable } from "./table/readTable";
export type { Table } from "./table/types";
