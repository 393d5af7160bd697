import { useCallback, useState } from 'react';
import { useIsOnline } from '../stores/connection';
import { useBasemap, type Basemap } from './basemap';
import type { MappedStream } from './geometry';

export type TileState = 'loading' | 'ready' | 'unreachable' | 'none';

interface Tiles {
  state: TileState;
  /** Set while a renderer should be mounted. */
  basemap: Basemap | null;
  onReady: () => void;
  onFail: () => void;
  retry: () => void;
}

/** Whether a ride's map has tiles behind it. A failed load is tried again on reconnecting. */
export function useTiles(stream: MappedStream): Tiles {
  const basemap = useBasemap(stream);
  const isReachable = useIsOnline() || basemap?.kind === 'drawn';
  const [load, setLoad] = useState<TileState>('loading');
  const [wasReachable, setWasReachable] = useState(isReachable);
  if (wasReachable !== isReachable) {
    setWasReachable(isReachable);
    setLoad('loading');
  }
  const state = basemap === null ? 'none' : isReachable ? load : 'unreachable';
  return {
    state,
    basemap: state === 'unreachable' ? null : (basemap ?? null),
    onReady: useCallback(() => setLoad((now) => (now === 'loading' ? 'ready' : now)), []),
    onFail: useCallback(() => setLoad('unreachable'), []),
    retry: () => setLoad('loading'),
  };
}
