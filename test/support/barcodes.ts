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
