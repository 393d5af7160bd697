import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import type { TileMapProps } from './rendererProps';

/** Lets the page around an embedded map draw and slide in before the heavy renderer starts. */
const EMBEDDED_DELAY_MS = 500;

/** Loads the platform's renderer on first use. That fails offline on the web, and in Expo Go. */
const TileMap = (props: TileMapProps): ReactElement | null => {
  const { isEmbedded, onFail } = props;
  const [loaded, setLoaded] = useState<{ default: ComponentType<TileMapProps> }>();
  useEffect(() => {
    const load = (): void => void import('./TileRenderer').then(setLoaded, onFail);
    const timer = setTimeout(load, isEmbedded ? EMBEDDED_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [isEmbedded, onFail]);
  return loaded ? <loaded.default {...props} /> : null;
};

export default TileMap;
