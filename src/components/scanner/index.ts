export type { Scan } from "./_hooks/useBarcodeEvents";
export { useSingleScan } from "./_hooks/useSingleScan";
export { Scanner } from "./Scanner";
export { ScannerSheet } from "./ScannerSheet";
