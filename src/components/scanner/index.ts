export type { Scan } from "./_hooks/useBarcodeEvents";
export { useFirstScan } from "./_hooks/useFirstScan";
export { Scanner } from "./Scanner";
export { ScannerSheet } from "./ScannerSheet";
