import { GREEN, type Picture } from "./scanLine";

/** A part of the picture that is covered in parallel lines. */
export interface Stripes {
  x: number;
  y: number;
  /** The direction that crosses the lines, in radians. */
  angle: number;
  /** Half the lines' length, in pixels. */
  reach: number;
}

/**
 * `cos` and `sin` sum a tile's gradients at twice their angle, so that the two
 * sides of a bar add up while lettering and artwork cancel out.
 */
interface Tile {
  x: number;
  y: number;
  cos: number;
  sin: number;
}

/** Fixed counts, so that a large picture costs no more than a small one. */
const TILES = 600;
const SAMPLES_A_TILE = 20;
const MOST_AREAS = 3;
/** A tile joins an area when it has this share of the first tile's stripes. */
const LIKENESS = 0.35;

function measureTile(
  { data, width }: Picture,
  left: number,
  top: number,
  size: number,
): Tile {
  const row = 4 * width;
  let cos = 0;
  let sin = 0;
  for (let sample = 0; sample < SAMPLES_A_TILE; sample++) {
    // An uneven spread: a grid could fall in step with the bars.
    const x = left + ((((sample * 0.7549) % 1) * size) | 0);
    const y = top + ((((sample * 0.5698) % 1) * size) | 0);
    const at = y * row + 4 * x + GREEN;
    // Scharr's weights, which keep the angle true on bars two pixels wide.
    const falling = data[at + row + 4]! - data[at - row - 4]!;
    const rising = data[at - row + 4]! - data[at + row - 4]!;
    const dx = 3 * (falling + rising) + 10 * (data[at + 4]! - data[at - 4]!);
    const dy =
      3 * (falling - rising) + 10 * (data[at + row]! - data[at - row]!);
    const strength = Math.sqrt(dx * dx + dy * dy) || 1;
    cos += (dx * dx - dy * dy) / strength;
    sin += (2 * dx * dy) / strength;
  }
  return { x: left + size / 2, y: top + size / 2, cos, sin };
}

function summarise(tiles: Tile[], size: number): Stripes & { weight: number } {
  const sum = (of: (tile: Tile) => number) =>
    tiles.reduce((total, tile) => total + of(tile), 0);
  const cos = sum((tile) => tile.cos);
  const sin = sum((tile) => tile.sin);
  const x = sum((tile) => tile.x) / tiles.length;
  const y = sum((tile) => tile.y) / tiles.length;
  const angle = Math.atan2(sin, cos) / 2;
  const spread = sum(
    (tile) =>
      ((tile.y - y) * Math.cos(angle) - (tile.x - x) * Math.sin(angle)) ** 2,
  );
  // Points spread evenly over a length reach √3 deviations from its middle.
  const reach = Math.sqrt((3 * spread) / tiles.length + size ** 2 / 4);
  return { x, y, angle, reach, weight: Math.hypot(cos, sin) };
}

/** Where barcodes may be, the likeliest first. */
export function findStripes(picture: Picture): Stripes[] {
  const { width, height } = picture;
  const size = Math.max(8, Math.round(Math.sqrt((width * height) / TILES)));
  const keyOf = (x: number, y: number) => y * 2 * width + x;
  const free = new Map<number, Tile>();
  for (let top = 1; top + size < height; top += size) {
    for (let left = 1; left + size < width; left += size) {
      const tile = measureTile(picture, left, top, size);
      free.set(keyOf(tile.x, tile.y), tile);
    }
  }

  const overlap = (a: Tile, b: Tile) => a.cos * b.cos + a.sin * b.sin;
  const strongest = [...free.values()]
    .sort((a, b) => overlap(b, b) - overlap(a, a))
    .slice(0, TILES / 10);
  const areas: Tile[][] = [];
  for (const first of strongest) {
    if (!free.delete(keyOf(first.x, first.y))) continue;
    const area = [first];
    const least = overlap(first, first) * LIKENESS;
    for (const member of area) {
      for (let y = member.y - size; y <= member.y + size; y += size) {
        for (let x = member.x - size; x <= member.x + size; x += size) {
          const tile = free.get(keyOf(x, y));
          if (!tile || overlap(first, tile) <= least) continue;
          free.delete(keyOf(x, y));
          area.push(tile);
        }
      }
    }
    if (area.length > 1) areas.push(area);
  }
  return areas
    .map((area) => summarise(area, size))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_AREAS);
}
