import { numberOf, seriesOf, type ItemFields } from "@rafta/core/item";

export const COVER_SIZE = { width: 600, height: 800 };
const MARGIN = 48;

function getHue(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 360,
    0,
  );
}

/** Returns a JPEG of an abstract landscape, coloured by the series of `item`. */
export async function drawCover(
  item: ItemFields,
): Promise<Uint8Array<ArrayBuffer>> {
  const { width, height } = COVER_SIZE;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The 2D canvas context is unavailable.");

  const heading = seriesOf(item)?.name ?? item.title;
  const number = parseInt(numberOf(item) ?? "0", 10);
  const hue = getHue(heading) + number * 12;

  const background = context.createLinearGradient(0, 0, 0, height);
  background.addColorStop(0, `hsl(${hue} 60% 30%)`);
  background.addColorStop(0.7, `hsl(${hue + 50} 80% 68%)`);
  context.fillStyle = background;
  context.fillRect(0, 0, width, height);

  context.fillStyle = `hsl(${hue + 70} 95% 88%)`;
  context.arc(180 + ((number * 97) % 260), 420, 120, 0, 2 * Math.PI);
  context.fill();

  for (const layer of [0, 1, 2]) {
    const baseY = 560 + layer * 80;
    const peakX = (number * 131 + layer * 230 + 120) % width;
    context.fillStyle = `hsl(${hue} 50% ${30 - layer * 9}%)`;
    context.fill(
      new Path2D(
        `M0 ${baseY} L${peakX} ${baseY - 130} L${width} ${baseY} V${height} H0 Z`,
      ),
    );
  }

  context.fillStyle = "white";
  context.font = "bold 110px sans-serif";
  context.fillText(heading.toUpperCase(), MARGIN, 170, width - 2 * MARGIN);
  if (number > 0) context.fillText(String(number), MARGIN, height - MARGIN);

  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
