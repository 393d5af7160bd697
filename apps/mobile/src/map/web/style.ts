import { LANDSCAPE_BOUNDS, TILE_MAX_ZOOM, TILE_SIZE, type TileLayer } from '@terrain/sample-rider';
import type {
  LayerSpecification,
  RasterSourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { SERVER_URL } from '../../api/serverUrl';
import type { Basemap } from '../basemap';
import { linesShape } from '../geometry';
import { MAP_LOOK } from '../look';

export const DRAWN_PROTOCOL = 'landscape';
const MAPBOX = 'https://api.mapbox.com';

type Tiles = Pick<RasterSourceSpecification, 'tiles' | 'tileSize' | 'maxzoom' | 'bounds'>;

function tilesOf(basemap: Basemap, layer: TileLayer, isFlight: boolean): Tiles {
  if (basemap.kind !== 'mapbox') {
    const base = basemap.kind === 'drawn' ? `${DRAWN_PROTOCOL}:/` : `${SERVER_URL}/tiles`;
    const { minLon, minLat, maxLon, maxLat } = LANDSCAPE_BOUNDS;
    return {
      tiles: [`${base}/${layer}/{z}/{x}/{y}.png`],
      tileSize: TILE_SIZE,
      maxzoom: TILE_MAX_ZOOM[layer],
      bounds: [minLon, minLat, maxLon, maxLat],
    };
  }
  const at = (path: string): string[] => [`${MAPBOX}/${path}?access_token=${basemap.token}`];
  if (layer === 'heights') {
    return { tiles: at('v4/mapbox.terrain-rgb/{z}/{x}/{y}.pngraw'), tileSize: 256, maxzoom: 14 };
  }
  const path = isFlight
    ? 'v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90'
    : 'styles/v1/mapbox/outdoors-v12/tiles/512/{z}/{x}/{y}@2x';
  return { tiles: at(path), tileSize: 512 };
}

const line = (id: string, source: string, width: number): LayerSpecification => ({
  id,
  source,
  type: 'line',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': MAP_LOOK.casingColor, 'line-width': width },
});

/** The route's layers start empty and white; `showLines` fills and colours them. */
export function styleOf(basemap: Basemap, isFlight: boolean): StyleSpecification {
  const empty = { type: 'geojson', data: linesShape([]) } as const;
  const flat: StyleSpecification = {
    version: 8,
    sources: {
      ground: { type: 'raster', ...tilesOf(basemap, 'ground', isFlight) },
      route: empty,
      highlights: empty,
    },
    layers: [
      { id: 'haze', type: 'background', paint: { 'background-color': MAP_LOOK.hazeColor } },
      { id: 'ground', type: 'raster', source: 'ground', paint: { 'raster-fade-duration': 0 } },
      line('casing', 'route', MAP_LOOK.casingWidth),
      line('route', 'route', MAP_LOOK.routeWidth),
      line('highlights', 'highlights', MAP_LOOK.highlightWidth),
    ],
    transition: { duration: 0 },
  };
  if (!isFlight) return flat;
  return {
    ...flat,
    sources: {
      ...flat.sources,
      heights: { type: 'raster-dem', encoding: 'mapbox', ...tilesOf(basemap, 'heights', isFlight) },
    },
    terrain: { source: 'heights', exaggeration: MAP_LOOK.relief },
    sky: {
      // MapLibre's sky ignores the view's padding, so the page paints one behind the canvas.
      'sky-color': 'transparent',
      'horizon-color': MAP_LOOK.hazeColor,
      'fog-color': MAP_LOOK.hazeColor,
      'sky-horizon-blend': 0,
      'horizon-fog-blend': 0.6,
      'fog-ground-blend': 0.35,
    },
  };
}
