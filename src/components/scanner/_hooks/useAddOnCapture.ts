import type { CameraView, PictureRef } from "expo-camera";
import { useCallback, useRef, useState, type RefObject } from "react";
import { useServices } from "@/services/context";
import { readAddOnFromPicture } from "../_lib/readAddOnFromPicture";

/** On Android, `takePictureAsync` never settles if the view unmounts during the capture. */
const CAPTURE_TIMEOUT_MS = 3000;

function takeSilentPicture(camera: CameraView): Promise<PictureRef> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`takePictureAsync exceeded ${CAPTURE_TIMEOUT_MS} ms.`),
        ),
      CAPTURE_TIMEOUT_MS,
    );
    camera
      .takePictureAsync({ pictureRef: true, shutterSound: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Reads add-ons from still pictures, because ML Kit and AVFoundation omit them from barcode events. */
export function useAddOnCapture(cameraRef: RefObject<CameraView | null>) {
  const { documents } = useServices();
  const captureCountRef = useRef(0);
  const [pendingCount, setPendingCount] = useState(0);

  const captureAddOn = useCallback(
    async (mainCode: string): Promise<string | null> => {
      if (!cameraRef.current) return null;
      captureCountRef.current++;
      setPendingCount((count) => count + 1);
      try {
        const picture = await takeSilentPicture(cameraRef.current).finally(
          () => captureCountRef.current--,
        );
        return await readAddOnFromPicture(picture, mainCode, documents);
      } catch {
        // The caller asks the user for the issue, as it does for an unreadable add-on.
        return null;
      } finally {
        setPendingCount((count) => count - 1);
      }
    },
    [cameraRef, documents],
  );
  const isCapturing = useCallback(() => captureCountRef.current > 0, []);

  return { captureAddOn, isCapturing, isReadingAddOn: pendingCount > 0 };
}
