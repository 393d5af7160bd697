import {
  drawTile,
  showsLandscape,
  TILE_LAYERS,
  TILE_MAX_ZOOM,
  TILE_SIZE,
} from '@terrain/sample-rider';
import { PNG } from 'pngjs';
import type { Mount } from '../kit/mount.ts';

const PATH = '/:z(^\\d{1,2})/:x(^\\d{1,6})/:y(^\\d{1,6}).png';
/** Tiles only cross the loopback, so speed matters more than size. */
const PNG_OPTIONS = { deflateLevel: 1, filterType: 1 };

/** Raster and terrain-RGB tiles of the landscape that the sample rides cross. */
export const tileRoutes: Mount = (app) => {
  for (const layer of TILE_LAYERS) {
    app.get<{ Params: Record<'z' | 'x' | 'y', string> }>(
      `/${layer}${PATH}`,
      ({ params }, reply) => {
        const address = { z: Number(params.z), x: Number(params.x), y: Number(params.y) };
        if (address.z > TILE_MAX_ZOOM[layer] || !showsLandscape(address)) {
          return reply.code(404).send({ message: 'Tile not found' });
        }
        const image = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
        image.data.set(drawTile(layer, address));
        return reply
          .type('image/png')
          .header('cache-control', 'public, max-age=86400')
          .send(PNG.sync.write(image, PNG_OPTIONS));
      },
    );
  }
};
