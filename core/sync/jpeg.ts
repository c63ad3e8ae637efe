const START_OF_IMAGE = 0xffd8;
/** Baseline, extended and progressive frames: what phones write and show. */
const FRAMES = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_BYTES = 9;

/** A JPEG's size, read from its header. Null for any other file. */
export function jpegSize(
  bytes: Uint8Array,
): { width: number; height: number } | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < 2 || view.getUint16(0) !== START_OF_IMAGE) return null;
  let at = 2;
  while (at + FRAME_HEADER_BYTES <= bytes.length && bytes[at] === 0xff) {
    if (FRAMES.includes(view.getUint16(at))) {
      const [height, width] = [view.getUint16(at + 5), view.getUint16(at + 7)];
      return width > 0 && height > 0 ? { width, height } : null;
    }
    const isPadding = bytes[at + 1] === 0xff;
    at += isPadding ? 1 : 2 + view.getUint16(at + 2);
  }
  return null;
}
