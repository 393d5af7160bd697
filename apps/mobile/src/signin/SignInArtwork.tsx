import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path, type PathProps } from 'react-native-svg';
import { useColors } from '../theme/tokens';
import mark from './appMark.json';

type Props = { topInset: number; markSize: number };

/** A blue dome, and the app's mark: a bike before five ridges in the colours of the five tiers. */
const SignInArtwork = ({ topInset, markSize }: Props): ReactElement => {
  const colors = useColors();
  const domeHeight = topInset + 56 + markSize * 0.62;
  return (
    <View aria-hidden style={[styles.stage, { paddingTop: topInset + 56 }]}>
      <Svg
        width="100%"
        height={domeHeight}
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={styles.dome}>
        <Ellipse cx={50} cy={0} rx={78} ry={100} fill={colors.primary} opacity={0.22} />
        <Ellipse cx={50} cy={0} rx={73} ry={91} fill={colors.primary} />
      </Svg>
      <View style={[styles.tile, { borderColor: colors.background }]}>
        <Svg width={markSize} height={markSize} viewBox="0 0 100 100">
          {(mark as PathProps[]).map((shape) => (
            <Path key={shape.fill as string} {...shape} />
          ))}
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { alignItems: 'center' },
  dome: { position: 'absolute', top: 0, left: 0 },
  tile: { borderRadius: 36, borderWidth: 4, overflow: 'hidden' },
});

export default SignInArtwork;
