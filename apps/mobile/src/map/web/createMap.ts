import { drawTile, TILE_SIZE, type TileLayer } from '@terrain/sample-rider';
import { addProtocol, Map as LibreMap, type GeoJSONSource, type MapOptions } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { t } from '../../i18n';
import { linesShape, type Scene } from '../geometry';
import { MAP_LOOK } from '../look';
import type { TileMapProps } from '../rendererProps';
import { DRAWN_PROTOCOL, styleOf } from './style';

const MAX_PITCH = 80;
const MAX_FIT_ZOOM = 16;
/** Far ground gets coarse tiles, or a view to the horizon would need hundreds. */
const ZOOMS_ON_SCREEN = 11;
const TILES_PER_FLAT_TILE = 2;

let lastDrawn: Promise<unknown> = Promise.resolve();

// The demo calls no server. Its tiles are drawn one at a time, with room for input between them.
addProtocol(DRAWN_PROTOCOL, async ({ url }, { signal }) => {
  await (lastDrawn = lastDrawn.then(() => new Promise((resolve) => setTimeout(resolve))));
  signal.throwIfAborted();
  const [layer, ...numbers] = url.split('/').slice(-4);
  const [z, x, y] = numbers.map((text) => parseInt(text, 10));
  const pixels = drawTile(layer as TileLayer, { z, x, y });
  return { data: await createImageBitmap(new ImageData(pixels, TILE_SIZE, TILE_SIZE)) };
});

type Setup = Pick<TileMapProps, 'basemap' | 'cameraAt' | 'isEmbedded'> &
  Pick<Scene, 'bounds' | 'padding'>;

/** Throws in a browser without WebGL. */
export function createMap(container: HTMLElement, setup: Setup, startIdx: number): LibreMap {
  const { basemap, cameraAt, isEmbedded, bounds, padding } = setup;
  const view: Partial<MapOptions> = cameraAt
    ? { ...cameraAt(startIdx), maxPitch: MAX_PITCH, interactive: false }
    : {
        bounds,
        fitBoundsOptions: { padding, maxZoom: MAX_FIT_ZOOM },
        maxPitch: 0,
      };
  const map = new LibreMap({
    ...view,
    container,
    style: styleOf(basemap, cameraAt !== undefined),
    attributionControl: false,
    cooperativeGestures: isEmbedded,
    dragRotate: false,
    locale: {
      'Map.Title': t('map.title'),
      'CooperativeGesturesHandler.WindowsHelpText': t('map.zoom-with-ctrl'),
      'CooperativeGesturesHandler.MacHelpText': t('map.zoom-with-command'),
      'CooperativeGesturesHandler.MobileHelpText': t('map.move-with-two-fingers'),
    },
  });
  map.touchZoomRotate.disableRotation();
  if (cameraAt) {
    const makeHeadroom = (): void =>
      void map.setPadding({ top: container.clientHeight * MAP_LOOK.headroom });
    makeHeadroom();
    map.on('resize', makeHeadroom);
    void map.once('style.load', () =>
      map.setSourceTileLodParams(ZOOMS_ON_SCREEN, TILES_PER_FLAT_TILE),
    );
  }
  return map;
}

export function showLines(
  map: LibreMap,
  layer: 'route' | 'highlights',
  lines: Scene['route'],
  color: string,
): void {
  map.getSource<GeoJSONSource>(layer)?.setData(linesShape(lines));
  map.setPaintProperty(layer, 'line-color', color);
}
