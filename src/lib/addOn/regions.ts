import { GREEN_OFFSET, type Picture } from "./scanLine";

/** A region of the picture that consists of parallel bars. */
interface BarRegion {
  x: number;
  y: number;
  /** The direction perpendicular to the bars, in radians. */
  angle: number;
  /** In pixels. */
  halfBarLength: number;
  /** The magnitude of the region's summed gradients. */
  strength: number;
}

/**
 * `cos` and `sin` sum a tile's gradients at twice their angle, so that the two
 * edges of a bar add up while lettering and artwork cancel out.
 */
interface Tile {
  x: number;
  y: number;
  cos: number;
  sin: number;
}

/** The counts are fixed, so the cost is independent of the picture's size. */
const TILE_COUNT = 600;
const SEED_TILE_COUNT = 60;
const SAMPLES_PER_TILE = 20;
const MAX_REGION_COUNT = 3;
/** A tile joins a region when it has this fraction of the seed tile's gradient. */
const MIN_TILE_SIMILARITY = 0.35;

function measureTile(
  { data, width }: Picture,
  left: number,
  top: number,
  tileSize: number,
): Tile {
  const rowStride = 4 * width;
  let cos = 0;
  let sin = 0;
  for (let sample = 0; sample < SAMPLES_PER_TILE; sample++) {
    // A low-discrepancy sequence, because a regular grid could alias with the bars.
    const x = left + ((((sample * 0.7549) % 1) * tileSize) | 0);
    const y = top + ((((sample * 0.5698) % 1) * tileSize) | 0);
    const center = y * rowStride + 4 * x + GREEN_OFFSET;
    const above = center - rowStride;
    const below = center + rowStride;
    // The Scharr operator gives an accurate angle on bars two pixels wide.
    const diagonal = data[below + 4]! - data[above - 4]!;
    const antidiagonal = data[above + 4]! - data[below - 4]!;
    const dx =
      3 * (diagonal + antidiagonal) +
      10 * (data[center + 4]! - data[center - 4]!);
    const dy =
      3 * (diagonal - antidiagonal) + 10 * (data[below]! - data[above]!);
    const magnitude = Math.sqrt(dx * dx + dy * dy) || 1;
    cos += (dx * dx - dy * dy) / magnitude;
    sin += (2 * dx * dy) / magnitude;
  }
  return { x: left + tileSize / 2, y: top + tileSize / 2, cos, sin };
}

function getDotProduct(a: Tile, b: Tile): number {
  return a.cos * b.cos + a.sin * b.sin;
}

function mergeTiles(tiles: Tile[], tileSize: number): BarRegion {
  const sumBy = (getValue: (tile: Tile) => number) =>
    tiles.reduce((sum, tile) => sum + getValue(tile), 0);
  const cos = sumBy((tile) => tile.cos);
  const sin = sumBy((tile) => tile.sin);
  const x = sumBy((tile) => tile.x) / tiles.length;
  const y = sumBy((tile) => tile.y) / tiles.length;
  const angle = Math.atan2(sin, cos) / 2;
  const variance =
    sumBy(
      (tile) =>
        ((tile.y - y) * Math.cos(angle) - (tile.x - x) * Math.sin(angle)) ** 2,
    ) / tiles.length;
  // A uniform distribution extends √3 standard deviations from its mean.
  const halfBarLength = Math.sqrt(3 * variance + tileSize ** 2 / 4);
  return { x, y, angle, halfBarLength, strength: Math.hypot(cos, sin) };
}

/** The regions that may be barcodes, strongest first. */
export function findBarRegions(picture: Picture): BarRegion[] {
  const { width, height } = picture;
  const tileSize = Math.max(
    8,
    Math.round(Math.sqrt((width * height) / TILE_COUNT)),
  );
  const getKey = (x: number, y: number) => y * 2 * width + x;
  const unassignedTiles = new Map<number, Tile>();
  for (let top = 1; top + tileSize < height; top += tileSize) {
    for (let left = 1; left + tileSize < width; left += tileSize) {
      const tile = measureTile(picture, left, top, tileSize);
      unassignedTiles.set(getKey(tile.x, tile.y), tile);
    }
  }

  const seedTiles = [...unassignedTiles.values()]
    .sort((a, b) => getDotProduct(b, b) - getDotProduct(a, a))
    .slice(0, SEED_TILE_COUNT);
  const regions: BarRegion[] = [];
  for (const seed of seedTiles) {
    if (!unassignedTiles.delete(getKey(seed.x, seed.y))) continue;
    const minDotProduct = getDotProduct(seed, seed) * MIN_TILE_SIMILARITY;
    // A flood fill: the loop also visits the tiles that it appends.
    const members = [seed];
    for (const member of members) {
      for (
        let y = member.y - tileSize;
        y <= member.y + tileSize;
        y += tileSize
      ) {
        for (
          let x = member.x - tileSize;
          x <= member.x + tileSize;
          x += tileSize
        ) {
          const tile = unassignedTiles.get(getKey(x, y));
          if (!tile || getDotProduct(seed, tile) <= minDotProduct) continue;
          unassignedTiles.delete(getKey(x, y));
          members.push(tile);
        }
      }
    }
    if (members.length > 1) regions.push(mergeTiles(members, tileSize));
  }
  return regions
    .sort((a, b) => b.strength - a.strength)
    .slice(0, MAX_REGION_COUNT);
}
