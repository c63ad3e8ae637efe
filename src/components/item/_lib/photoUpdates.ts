import { ITEM_LIMITS } from "@rafta/core/item";
import type { FormValues } from "./formValues";

/** Appends `photo` unless the form is at the photo limit. */
export function appendPhoto(
  values: FormValues,
  photo: FormValues["newPhotos"][number],
): FormValues {
  if (values.photoIds.length >= ITEM_LIMITS.photos) return values;
  return {
    ...values,
    photoIds: [...values.photoIds, photo.id],
    newPhotos: [...values.newPhotos, photo],
  };
}

/** Leaves the file in place, because other items may list the same photo. */
export function removePhoto(values: FormValues, photoId: string): FormValues {
  return {
    ...values,
    photoIds: values.photoIds.filter((id) => id !== photoId),
    newPhotos: values.newPhotos.filter(({ id }) => id !== photoId),
  };
}

/** Moves the photo to `index`. Index 0 is the cover. */
export function movePhoto(
  values: FormValues,
  photoId: string,
  index: number,
): FormValues {
  const otherIds = values.photoIds.filter((id) => id !== photoId);
  return { ...values, photoIds: otherIds.toSpliced(index, 0, photoId) };
}
