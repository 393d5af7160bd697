import { heightOf, noise } from '../world/landscape.ts';
import { blend, paintCover, woodsAt, type Rgb, type Spot } from './cover.ts';
import { frameOf, TILE_SIZE, type TileAddress, type TileFrame } from './frame.ts';
import { roadMask } from './roadMask.ts';

/** Heights cost the most, so they are taken at every third pixel and blended between. */
const CELL_PX = 3;
const NODES = Math.ceil(TILE_SIZE / CELL_PX) + 1;
const GRAIN_M = 45;
const ROAD: Rgb = [250, 247, 238];
const SHADOW: Rgb = [38, 56, 84];
const SUNLIGHT: Rgb = [255, 250, 228];

type Survey = Record<'heightM' | 'slope' | 'woods' | 'light', number[]>;

function survey({ eastAt, northAt, metresPerPixel }: TileFrame): Survey {
  const pixelsOfNodes = Array.from({ length: NODES + 2 }, (_, i) => (i - 1) * CELL_PX + 0.5);
  const [easts, norths] = [pixelsOfNodes.map(eastAt), pixelsOfNodes.map(northAt)];
  const heights = norths.map((north) => easts.map((east) => heightOf(east, north)));
  const spanM = 2 * CELL_PX * metresPerPixel;
  const found: Survey = { heightM: [], slope: [], woods: [], light: [] };
  for (let row = 1; row <= NODES; row++) {
    for (let column = 1; column <= NODES; column++) {
      const heightM = heights[row][column];
      const riseEast = (heights[row][column + 1] - heights[row][column - 1]) / spanM;
      const riseSouth = (heights[row + 1][column] - heights[row - 1][column]) / spanM;
      const slope = Math.hypot(riseEast, riseSouth);
      found.heightM.push(heightM);
      found.slope.push(slope);
      found.woods.push(woodsAt(easts[column], norths[row], heightM, slope));
      // Lit from the north-west, as maps are.
      found.light.push(Math.tanh((riseEast + riseSouth) * 2.4));
    }
  }
  return found;
}

/** The landscape from above, with shaded relief and its roads. */
export function drawGround(address: TileAddress): Uint8ClampedArray<ArrayBuffer> {
  const frame = frameOf(address);
  const nodes = survey(frame);
  const roads = roadMask(frame);
  const easts = Array.from({ length: TILE_SIZE }, (_, column) => frame.eastAt(column + 0.5));
  const nearness = Math.min(1, 15 / frame.metresPerPixel);
  const pixels = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE * 4).fill(255);
  const color: Rgb = [0, 0, 0];
  let [node, right, down] = [0, 0, 0];
  const between = (values: number[]): number =>
    (values[node] * (1 - right) + values[node + 1] * right) * (1 - down) +
    (values[node + NODES] * (1 - right) + values[node + NODES + 1] * right) * down;

  for (let row = 0; row < TILE_SIZE; row++) {
    const north = frame.northAt(row + 0.5);
    down = (row % CELL_PX) / CELL_PX;
    for (let column = 0; column < TILE_SIZE; column++) {
      node = Math.floor(row / CELL_PX) * NODES + Math.floor(column / CELL_PX);
      right = (column % CELL_PX) / CELL_PX;
      const spot: Spot = {
        east: easts[column],
        north,
        heightM: between(nodes.heightM),
        slope: between(nodes.slope),
        woods: between(nodes.woods),
        nearness,
        grain: nearness * noise(easts[column] / GRAIN_M, north / GRAIN_M),
      };
      const pixel = row * TILE_SIZE + column;
      const light = between(nodes.light);
      paintCover(color, spot);
      blend(color, ROAD, roads[pixel] * 0.9);
      blend(color, SUNLIGHT, light * 0.28);
      blend(color, SHADOW, -light * 0.45);
      for (let i = 0; i < 3; i++) pixels[pixel * 4 + i] = color[i];
    }
  }
  return pixels;
}
