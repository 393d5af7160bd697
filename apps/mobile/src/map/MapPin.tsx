import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { CURSOR_COLOR, MAP_LOOK } from './look';

type Props = { kind: 'start' | 'finish' | 'cursor'; color: string };

const { markerSize, casingColor } = MAP_LOOK;

/** A solid start, a hollow finish with a flag, or the dark dot that follows the rider. */
const MapPin = ({ kind, color }: Props): ReactElement => {
  const paint = {
    start: { backgroundColor: color, borderColor: casingColor },
    finish: { backgroundColor: casingColor, borderColor: color },
    cursor: { backgroundColor: CURSOR_COLOR, borderColor: casingColor, borderWidth: 3 },
  }[kind];
  return (
    <View testID={`map-${kind}`} style={[styles.pin, paint]}>
      {kind === 'finish' && <Icon source="flag" size={11} color={color} />}
    </View>
  );
};

const styles = StyleSheet.create({
  pin: {
    width: markerSize,
    height: markerSize,
    borderRadius: markerSize / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
    pointerEvents: 'none',
  },
});

export default MapPin;
