import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { LonLat } from '../geometry';
import MapPin from '../MapPin';
import { useCursorListener } from '../useCursorListener';

type Props = Parameters<typeof MapPin>[0] & {
  map: LibreMap;
  cursorIdx: SharedValue<number>;
  placeAt: (idx: number) => LonLat | null;
};

/** A pin that is an element over the canvas, so that moving it repaints no tile. */
const WebPin = ({ map, cursorIdx, placeAt, ...pin }: Props): ReactElement => {
  const element = useRef<HTMLDivElement>(null);
  const marker = useRef<Marker>(null);
  useEffect(() => {
    if (!element.current) return;
    const added = new Marker({
      element: element.current,
      subpixelPositioning: true,
      opacityWhenCovered: 0.6,
    });
    marker.current = added.setLngLat([0, 0]).addTo(map);
    return () => void added.remove();
  }, [map]);

  const move = useCallback(
    (idx: number) => {
      const place = placeAt(idx);
      if (element.current) element.current.style.display = place ? '' : 'none';
      if (place) marker.current?.setLngLat(place);
    },
    [placeAt],
  );
  useCursorListener(cursorIdx, move);

  // The map takes the inner element away; React still finds the outer one to remove.
  return (
    <div>
      <div ref={element} aria-hidden style={{ pointerEvents: 'none' }}>
        <MapPin {...pin} />
      </div>
    </div>
  );
};

export default WebPin;
