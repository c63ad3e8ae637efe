import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { drawBarcode } from "../../support/barcodes";
import { launchOptions } from "../../support/chromium";
import { test as base } from "./test";

const FRAME_SIZE = { width: 720, height: 720 };
const PIXEL_COUNT = FRAME_SIZE.width * FRAME_SIZE.height;
const BLANK_LUMA = Buffer.alloc(PIXEL_COUNT, 235);

/** Encodes a greyscale y4m video of one frame. */
function encodeVideo(luma: Uint8Array): Buffer {
  const { width, height } = FRAME_SIZE;
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    luma,
    Buffer.alloc(PIXEL_COUNT / 2, 128),
  ]);
}

interface FakeCamera {
  /** Keeps `code` in view, rotated by `degrees`, until the next call. */
  showBarcode(code: string, degrees?: number): void;
}

/**
 * Grants the camera permission and adds a `camera` fixture. Chromium rereads
 * its fake camera's file for every frame, so overwriting the file in place
 * changes the picture and no test depends on playback timing.
 */
export const test = base.extend<{ camera: FakeCamera }, { videoPath: string }>({
  permissions: ["camera"],
  videoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, runWorker) => {
      const directory = mkdtempSync(join(tmpdir(), "rafta-camera-"));
      const videoPath = join(directory, "camera.y4m");
      writeFileSync(videoPath, encodeVideo(BLANK_LUMA));
      await runWorker(videoPath);
      rmSync(directory, { recursive: true });
    },
    { scope: "worker" },
  ],
  launchOptions: ({ videoPath }, runWorker) =>
    runWorker(launchOptions(videoPath)),
  async camera({ videoPath }, runTest) {
    const showFrame = (luma: Uint8Array) =>
      writeFileSync(videoPath, encodeVideo(luma), { flag: "r+" });
    await runTest({
      showBarcode: (code, degrees) =>
        showFrame(drawBarcode(code, { ...FRAME_SIZE, degrees }).grey),
    });
    showFrame(BLANK_LUMA);
  },
});
