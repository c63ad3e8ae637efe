import { writeFileSync } from "node:fs";
import bwip from "bwip-js/node";

const INK = 20;
const PAPER = 235;

/** A code's modules from left to right, 1 for ink. An add-on follows the main digits. */
function modulesOf(code: string): number[] {
  const digits = code.replace(/\D/g, "");
  const addOnLength = digits.length >= 17 ? 5 : digits.length >= 14 ? 2 : 0;
  const main = digits.slice(0, digits.length - addOnLength);
  const short = main.startsWith("0") ? "upce" : "ean8";
  const bcid = { 8: short, 12: "upca", 13: "ean13" }[main.length];
  if (!bcid) throw new Error(`${code} is no EAN or UPC`);
  const text = `${main} ${digits.slice(main.length)}`.trim();
  const [{ sbs }] = bwip.raw({ bcid, text, addongap: 9 }) as [
    { sbs: number[] },
  ];
  return sbs.flatMap((width, index) => Array(width).fill(1 - (index % 2)));
}

interface Placement {
  width?: number;
  height?: number;
  /** The narrowest bar's width in pixels. */
  moduleSize?: number;
  degrees?: number;
}

/** The barcode in the middle of a page, one byte of brightness a pixel. */
export function drawBarcode(
  code: string,
  { width = 640, height = 480, moduleSize = 3, degrees = 0 }: Placement = {},
) {
  const modules = modulesOf(code);
  const cos = Math.cos((degrees * Math.PI) / 180) / moduleSize;
  const sin = Math.sin((degrees * Math.PI) / 180) / moduleSize;
  const acrossPixel = [-3, -1, 1, 3].map((eighths) => eighths / 8 / moduleSize);
  const grey = new Uint8Array(width * height).map((_, index) => {
    const x = (index % width) + 0.5 - width / 2;
    const y = Math.floor(index / width) + 0.5 - height / 2;
    if (Math.abs(y * cos - x * sin) > 28) return PAPER;
    const along = x * cos + y * sin + (modules.length >> 1);
    let ink = 0;
    for (const step of acrossPixel)
      ink += (modules[Math.floor(along + step)] ?? 0) / acrossPixel.length;
    return PAPER + (INK - PAPER) * ink;
  });
  return { grey, width, height };
}

const FRAMES_A_SECOND = 4;

interface Timing {
  secondsEach?: number;
  secondsBetween?: number;
  /** Blank time before the video loops. None for one code, which so stays in view. */
  secondsAfter?: number;
}

/** Writes a y4m video for Chromium's `--use-file-for-fake-video-capture`. */
export function barcodeVideo(
  codes: readonly string[],
  path: string,
  {
    secondsEach = 1,
    secondsBetween = 0.5,
    secondsAfter = codes.length > 1 ? secondsBetween : 0,
  }: Timing = {},
): void {
  const size = { width: 640, height: 480 };
  const blank = Buffer.alloc(size.width * size.height, PAPER);
  const noColour = Buffer.alloc(blank.length / 2, 128);
  const hold = (grey: Uint8Array, seconds: number) =>
    Array.from({ length: Math.ceil(seconds * FRAMES_A_SECOND) }, () => [
      Buffer.from("FRAME\n"),
      grey,
      noColour,
    ]).flat();
  const header = `YUV4MPEG2 W${size.width} H${size.height} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = codes.flatMap((code, index) => [
    ...hold(drawBarcode(code, size).grey, secondsEach),
    ...hold(blank, index < codes.length - 1 ? secondsBetween : secondsAfter),
  ]);
  writeFileSync(path, Buffer.concat([Buffer.from(header), ...frames]));
}
