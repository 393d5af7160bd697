import { roadNetwork, STEP_M } from '../world/roads.ts';
import { TILE_SIZE, type TileFrame } from './frame.ts';

const HALF_WIDTH_M = 5;
const MIN_HALF_WIDTH_PX = 0.6;

/** How much of each pixel a road covers, from 0 to 1. */
export function roadMask({ eastAt, northAt, metresPerPixel }: TileFrame): Float32Array {
  const mask = new Float32Array(TILE_SIZE * TILE_SIZE);
  const [left, top] = [eastAt(0), northAt(0)];
  const metresPerRow = (top - northAt(TILE_SIZE)) / TILE_SIZE;
  const radius = Math.max(MIN_HALF_WIDTH_PX, HALF_WIDTH_M / metresPerPixel) + 0.5;
  const reach = radius + STEP_M / metresPerPixel;
  const span = (centre: number): number[] => [
    Math.max(0, Math.floor(centre - reach)),
    Math.min(TILE_SIZE, centre + reach),
  ];

  for (const { points } of roadNetwork()) {
    for (let i = 1; i < points.length; i++) {
      const x = (points[i].x - left) / metresPerPixel - 0.5;
      const y = (top - points[i].y) / metresPerRow - 0.5;
      const dx = (points[i - 1].x - points[i].x) / metresPerPixel;
      const dy = (points[i].y - points[i - 1].y) / metresPerRow;
      const [[firstColumn, endColumn], [firstRow, endRow]] = [span(x), span(y)];
      for (let row = firstRow; row < endRow; row++) {
        for (let column = firstColumn; column < endColumn; column++) {
          const along = ((column - x) * dx + (row - y) * dy) / (dx * dx + dy * dy);
          const share = Math.max(0, Math.min(1, along));
          const cover = radius - Math.hypot(column - x - dx * share, row - y - dy * share);
          const pixel = row * TILE_SIZE + column;
          mask[pixel] = Math.max(mask[pixel], Math.min(1, cover));
        }
      }
    }
  }
  return mask;
}
