import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Documents } from "@/services/types";
import type { ImageResizer } from "./photoStore";

const JPEG_QUALITY = 0.8;

export function createImageResizer(documents: Documents): ImageResizer {
  return async (sourceUri, longEdge) => {
    const context = ImageManipulator.manipulate(sourceUri);
    // A picker's own width and height may be those before the EXIF rotation, so measure here.
    let image = await context.renderAsync();
    try {
      const scale = longEdge / Math.max(image.width, image.height);
      if (scale < 1) {
        const scaleEdge = (edge: number) =>
          Math.max(1, Math.round(edge * scale));
        const original = image;
        image = await context
          .resize({
            width: scaleEdge(image.width),
            height: scaleEdge(image.height),
          })
          .renderAsync();
        original.release();
      }
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { bytes: await documents.read(uri), width, height };
    } finally {
      image.release();
      context.release();
    }
  };
}
