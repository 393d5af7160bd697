import { Animated } from 'react-native';

const { timing } = Animated;

// Paper asks for the native driver everywhere. The web has none, and warns before it falls back.
Object.assign(Animated, {
  timing: (...[value, config]: Parameters<typeof timing>) =>
    timing(value, { ...config, useNativeDriver: false }),
});
