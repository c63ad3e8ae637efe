import { useEffect, useState } from "react";
import { useDevice } from "@/hooks/useDevice";
import type { PhotoSize } from "@/lib/photos/photoStore";

/** Null until the photo is on the device. */
export function usePhotoAddress(
  id: string | undefined,
  size: PhotoSize,
): string | null {
  const { photos } = useDevice();
  const [found, setFound] = useState<{ id: string; address: string }>();
  useEffect(() => {
    if (!id) return;
    let wanted = true;
    const look = () =>
      void photos
        .address(id, size)
        .then((address) => wanted && address && setFound({ id, address }));
    look();
    const stop = photos.onArrival((arrived) => arrived === id && look());
    return () => {
      wanted = false;
      stop();
    };
  }, [photos, id, size]);
  // A list recycles its rows, so the state may still be that of another photo.
  return found && found.id === id ? found.address : null;
}
