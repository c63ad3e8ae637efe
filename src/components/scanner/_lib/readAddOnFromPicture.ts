import { SharedObject } from "expo";
import type { PictureRef } from "expo-camera";
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";
import { decode } from "jpeg-js";
import { readAddOn } from "@/lib/addOn";
import type { Documents } from "@/services/types";

/** At this width, a code that spans a quarter of the picture has about 2 pixels per module. */
const MAX_WIDTH = 1152;

/**
 * JPEG decoding blocks the JavaScript thread, so the image is decoded in
 * horizontal strips and barcode events are handled between them.
 */
const STRIP_COUNT = 12;
/** Strip indexes per attempt, from the centre outwards. A horizontal code needs only the first. */
const STRIPS_BY_ATTEMPT = [
  [4, 5, 6, 7],
  [2, 3, 8, 9],
  [0, 1, 10, 11],
];

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

function cropToCenter(picture: PictureRef): Promise<ImageRef> {
  const { width } = picture;
  const height = Math.min(picture.height, width);
  const originY = Math.floor((picture.height - height) / 2);
  return renderImage(
    ImageManipulator.manipulate(picture)
      .crop({ originX: 0, originY, width, height })
      .resize({ width: Math.min(width, MAX_WIDTH) }),
  );
}

/** Returns RGBA pixels. The manipulator exposes them only as an encoded file. */
async function decodeStrip(
  image: ImageRef,
  rows: { originY: number; height: number },
  documents: Documents,
): Promise<Uint8Array> {
  const strip = await renderImage(
    ImageManipulator.manipulate(image).crop({
      ...rows,
      originX: 0,
      width: image.width,
    }),
  );
  const { uri } = await strip
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })
    .finally(() => strip.release());
  return decode(await documents.read(uri), { useTArray: true }).data;
}

async function searchStrips(
  image: ImageRef,
  mainCode: string,
  documents: Documents,
): Promise<string | null> {
  const stripHeight = Math.floor(image.height / STRIP_COUNT);
  const stripByteCount = image.width * stripHeight * 4;
  const pixels = new Uint8Array(stripByteCount * STRIP_COUNT);
  for (const indexes of STRIPS_BY_ATTEMPT) {
    for (const index of indexes) {
      const rows = { originY: index * stripHeight, height: stripHeight };
      pixels.set(
        await decodeStrip(image, rows, documents),
        index * stripByteCount,
      );
    }
    const start = Math.min(...indexes);
    const end = Math.max(...indexes) + 1;
    const addOn = readAddOn(
      {
        data: pixels.subarray(start * stripByteCount, end * stripByteCount),
        width: image.width,
        height: (end - start) * stripHeight,
      },
      mainCode,
    );
    if (addOn) return addOn;
  }
  return null;
}

/** Reads the five-digit add-on of `mainCode` from the centre of `picture`, and releases `picture`. */
export async function readAddOnFromPicture(
  picture: PictureRef,
  mainCode: string,
  documents: Documents,
): Promise<string | null> {
  const image = await cropToCenter(picture).finally(() => {
    // A full-size bitmap takes tens of megabytes. On the web, `picture` is a plain object.
    if (picture instanceof SharedObject) picture.release();
  });
  return searchStrips(image, mainCode, documents).finally(() =>
    image.release(),
  );
}
