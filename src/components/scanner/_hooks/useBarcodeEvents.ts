import { isComicUpc } from "@rafta/core/codes";
import type { ItemType } from "@rafta/core/item";
import type { BarcodeScanningResult, CameraView } from "expo-camera";
import { impactAsync } from "expo-haptics";
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from "react";
import { TICK_MS, createScanFilter } from "../_lib/scanFilter";
import { useAddOnCapture } from "./useAddOnCapture";

export interface Scan {
  code: string;
  /** Resolves to `code` followed by its add-on, or to `code` if none was read. Never rejects. */
  fullCode: Promise<string>;
}

export interface ScanOptions {
  /** The expected item type. It decides whether a UPC's add-on is read. */
  type: ItemType;
  /** Keeps the preview running and ignores barcodes. */
  isPaused?: boolean;
  onScan(scan: Scan): void;
}

/** Converts the camera's per-frame barcode events into one `onScan` call per code that enters the frame. */
export function useBarcodeEvents(
  cameraRef: RefObject<CameraView | null>,
  options: ScanOptions,
) {
  const [scanFilter] = useState(createScanFilter);
  const { captureAddOn, isCapturing, isReadingAddOn } =
    useAddOnCapture(cameraRef);
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  useEffect(() => {
    const timer = setInterval(() => {
      // A capture can stall the preview, which must not count as the code leaving the frame.
      if (!optionsRef.current.isPaused && !isCapturing())
        scanFilter.advanceTick();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [scanFilter, isCapturing]);

  const handleBarcode = useCallback(
    (barcode: BarcodeScanningResult) => {
      const { type, isPaused, onScan } = optionsRef.current;
      const code = isPaused ? null : scanFilter.addReading(barcode);
      if (!code) return;
      const fullCode = isComicUpc(code, type)
        ? captureAddOn(code).then((addOn) => code + (addOn ?? ""))
        : Promise.resolve(code);
      void impactAsync();
      onScan({ code, fullCode });
    },
    [scanFilter, captureAddOn],
  );

  return { handleBarcode, isReadingAddOn };
}
