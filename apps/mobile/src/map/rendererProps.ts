import type { Position } from '@terrain/analytics';
import type { SharedValue } from 'react-native-reanimated';
import type { Basemap } from './basemap';
import type { LonLat, MappedStream, Scene } from './geometry';

export interface CameraPose {
  center: LonLat;
  /** Degrees clockwise from north. */
  bearing: number;
  /** Degrees from straight down. */
  pitch: number;
  zoom: number;
}

export interface RendererProps {
  stream: MappedStream;
  scene: Scene;
  /** A sample index, which may be fractional; -1 hides the cursor. */
  cursorIdx: SharedValue<number>;
  /** `reachM` is how far a thumb can miss at the present scale. */
  onTap?: (place: Position, reachM: number) => void;
}

export interface TileMapProps extends RendererProps {
  basemap: Basemap;
  /** Raises the terrain, and has the camera follow the cursor. */
  cameraAt?: (idx: number) => CameraPose;
  /** The map lies in a scrolling page, which keeps the wheel and the one-finger drag. */
  isEmbedded: boolean;
  onReady: () => void;
  onFail: () => void;
}
