import { heightOf } from '../world/landscape.ts';
import { frameOf, TILE_SIZE, type TileAddress } from './frame.ts';

/** Mapbox's terrain-RGB: tenths of a metre above -10,000 m, in three bytes. */
export function drawHeights(address: TileAddress): Uint8ClampedArray<ArrayBuffer> {
  const { eastAt, northAt } = frameOf(address);
  const easts = Array.from({ length: TILE_SIZE }, (_, column) => eastAt(column + 0.5));
  const pixels = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE * 4);
  const view = new DataView(pixels.buffer);
  for (let row = 0; row < TILE_SIZE; row++) {
    const north = northAt(row + 0.5);
    for (let column = 0; column < TILE_SIZE; column++) {
      const tenths = Math.round((heightOf(easts[column], north) + 10_000) * 10);
      view.setUint32((row * TILE_SIZE + column) * 4, tenths * 256 + 255);
    }
  }
  return pixels;
}
