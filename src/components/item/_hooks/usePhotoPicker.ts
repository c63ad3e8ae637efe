import { ITEM_LIMITS } from "@rafta/core/item";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { useEffect, useEffectEvent, useState } from "react";
import { useDevice } from "@/hooks/useDevice";
import { i18n } from "@/i18n";
import { PhotoError } from "@/lib/photos/photoStore";
import { openAppSettings, showSnack } from "@/ui";
import { appendPhoto } from "../_lib/photoUpdates";
import { useItemForm } from "./useItemForm";

type PickerResult = Awaited<ReturnType<typeof getPendingResultAsync>>;

export interface PhotoPicker {
  /** True from opening a picker until its photos are in the form. */
  isActive: boolean;
  /** How many picked photos are still being resized and stored. */
  pendingCount: number;
  addFromCamera(): void;
  addFromGallery(): void;
}

function showPhotoFailure(error: unknown) {
  const reason = error instanceof PhotoError ? error.reason : "pickerFailed";
  showSnack({ failure: true, message: i18n.t(`item.photos.${reason}`) });
}

async function launchCamera(): Promise<PickerResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return launchCameraAsync({ mediaTypes: "images" });
  showSnack({
    failure: true,
    message: i18n.t("item.photos.cameraDenied"),
    action: {
      label: i18n.t("item.photos.openSettings"),
      onPress: openAppSettings,
    },
  });
  return null;
}

function launchGallery(selectionLimit: number): Promise<PickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
}

function getPickedUris(result: PickerResult): string[] {
  if (result && "code" in result) throw new Error(result.message);
  return result?.assets?.map(({ uri }) => uri) ?? [];
}

/** `isRestored` says that the form was reopened from a draft. */
export function usePhotoPicker({
  isRestored,
}: {
  isRestored: boolean;
}): PhotoPicker {
  const { photos } = useDevice();
  const { form, updateValues } = useItemForm();
  const [isActive, setIsActive] = useState(isRestored);
  const [pendingCount, setPendingCount] = useState(0);
  const countFreeSlots = () =>
    ITEM_LIMITS.photos - form.getValues("photoIds").length;

  async function addPhotos(uris: string[]) {
    const acceptedUris = uris.slice(0, countFreeSlots());
    // Older Android pickers ignore selectionLimit.
    if (acceptedUris.length < uris.length) {
      showSnack({
        message: i18n.t("item.photos.limitReached", {
          limit: ITEM_LIMITS.photos,
        }),
      });
    }
    setPendingCount((count) => count + acceptedUris.length);
    // Sequential, to keep the order and to hold one decoded bitmap at a time.
    for (const uri of acceptedUris) {
      await photos
        .add(uri)
        .then(
          (photo) => updateValues((values) => appendPhoto(values, photo)),
          showPhotoFailure,
        );
      setPendingCount((count) => count - 1);
    }
  }

  function addPickedPhotos(result: Promise<PickerResult>) {
    void result
      .then(getPickedUris)
      .then(addPhotos, showPhotoFailure)
      .finally(() => setIsActive(false));
  }

  // Android may destroy the activity while the picker is open; the result then waits here.
  const recoverPendingPhotos = useEffectEvent(() =>
    addPickedPhotos(getPendingResultAsync()),
  );
  useEffect(() => {
    if (isRestored) recoverPendingPhotos();
  }, [isRestored]);

  return {
    isActive,
    pendingCount,
    addFromCamera() {
      setIsActive(true);
      addPickedPhotos(launchCamera());
    },
    addFromGallery() {
      setIsActive(true);
      addPickedPhotos(launchGallery(countFreeSlots()));
    },
  };
}
