import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { drawBarcode } from "../../../../test/support/barcodes";
import { readAddOn } from "..";

const UPC = "761941353067";

function inColour({ grey, width, height }) {
  const data = new Uint8Array(grey.length * 4).map((_, at) => grey[at >> 2]);
  return { data, width, height };
}

function read(drawing, mainCode = UPC) {
  return readAddOn(inColour(drawing), mainCode);
}

function retouch(drawing, change) {
  return { ...drawing, grey: drawing.grey.map(change) };
}

function oneAboveAnother(...codes) {
  const drawings = codes.map((code) => drawBarcode(code, { height: 240 }));
  return {
    grey: Buffer.concat(drawings.map(({ grey }) => grey)),
    width: 640,
    height: 240 * codes.length,
  };
}

describe("readAddOn", () => {
  it("reads any add-on at any angle and size", () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{5}$/),
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: 17, max: 24 }),
        (addOn, degrees, tenths) => {
          const drawing = drawBarcode(UPC + addOn, {
            width: 420,
            height: 420,
            degrees,
            moduleSize: tenths / 10,
          });
          expect(read(drawing)).toBe(addOn);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  it("takes the main code with 12 or 13 digits", () => {
    expect(read(drawBarcode(`${UPC}00311`), `0${UPC}`)).toBe("00311");
    expect(read(drawBarcode("978030640615751999"), "9780306406157")).toBe(
      "51999",
    );
  });

  it("reads a dim, noisy picture whose thin bars have run together", () => {
    const noise = fc.sample(fc.noBias(fc.nat(24)), { seed: 1, numRuns: 997 });
    const shaken = retouch(drawBarcode(`${UPC}00311`), (_, at, grey) => {
      const smear = grey.subarray(at, at + 5).reduce((a, b) => a + b) / 5;
      return 30 + smear * 0.4 + noise[at % noise.length];
    });
    expect(read(shaken)).toBe("00311");
  });

  it.each([
    ["has no add-on", UPC],
    ["has a two-digit add-on", `${UPC}11`],
    ["is the publisher's next series", "76194135307400311"],
  ])("gives nothing when the barcode %s", (_, code) => {
    expect(read(drawBarcode(code))).toBeNull();
  });

  it("gives nothing when a thumb covers the last digit", () => {
    const covered = retouch(drawBarcode(`${UPC}00311`), (shade, at) =>
      at % 640 > 530 ? 120 : shade,
    );
    expect(read(covered)).toBeNull();
  });

  it("reads the scanned comic when another series is in view", () => {
    const pair = oneAboveAnother("75960604199200211", `${UPC}00311`);
    expect(read(pair)).toBe("00311");
    expect(read(pair, "759606041992")).toBe("00211");
  });

  it("does not choose between two issues of one series", () => {
    expect(read(oneAboveAnother(`${UPC}00311`, `${UPC}00411`))).toBeNull();
  });

  it("gives nothing for an empty, blank or tiny picture, or a short code", () => {
    for (const [width, height] of [
      [0, 0],
      [1, 1],
      [900, 3],
      [200, 200],
    ]) {
      const grey = new Uint8Array(width * height).fill(200);
      expect(read({ grey, width, height })).toBeNull();
    }
    expect(read(drawBarcode("96385074"), "96385074")).toBeNull();
  });
});
