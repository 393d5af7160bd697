import type { TileAddress } from './frame.ts';
import { drawGround } from './ground.ts';
import { drawHeights } from './heights.ts';

export { showsLandscape, TILE_SIZE, type TileAddress } from './frame.ts';

export const TILE_LAYERS = ['ground', 'heights'] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

/** Closer than this, a layer has no more detail to give. */
export const TILE_MAX_ZOOM: Record<TileLayer, number> = { ground: 15, heights: 12 };

/** A Web Mercator tile of the landscape, as rows of RGBA pixels. */
export const drawTile = (layer: TileLayer, address: TileAddress): Uint8ClampedArray<ArrayBuffer> =>
  layer === 'ground' ? drawGround(address) : drawHeights(address);
