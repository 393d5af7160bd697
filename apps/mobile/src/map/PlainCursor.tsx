import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAP_LOOK } from './look';
import MapPin from './MapPin';
import type { Projection } from './projection';
import type { RendererProps } from './rendererProps';

type Props = Omit<RendererProps, 'onTap'> & { projection: Projection };

/** The plain view's cursor, moved on the UI thread. */
const PlainCursor = ({
  stream: { lat, lon },
  scene,
  cursorIdx,
  projection,
}: Props): ReactElement => {
  const placed = useAnimatedStyle(() => {
    const idx = cursorIdx.get();
    const [before, after] = [Math.floor(idx), Math.ceil(idx)];
    const between = (values: Float64Array | null): number =>
      values ? values[before] + (values[after] - values[before]) * (idx - before) : NaN;
    const x = projection.x0 + between(lon) * projection.xScale;
    const y = projection.y0 + between(lat) * projection.yScale;
    return {
      opacity: Number.isFinite(x + y) ? 1 : 0,
      transform: [{ translateX: x || 0 }, { translateY: y || 0 }],
    };
  }, [lat, lon, cursorIdx, projection]);
  return (
    <Animated.View style={[styles.cursor, placed]}>
      <MapPin kind="cursor" color={scene.routeColor} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: -MAP_LOOK.markerSize / 2,
    top: -MAP_LOOK.markerSize / 2,
    pointerEvents: 'none',
    // A layer of its own, or the browser paints the route again at every move.
    ...(Platform.OS === 'web' && { willChange: 'transform' }),
  },
});

export default PlainCursor;
