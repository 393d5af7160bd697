// A bar filled to a share, from 0 to 1.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useColors } from '../../theme/tokens';

type Props = { label: string; share: number; color: string };

const HEIGHT = 10;

const ShareBar = ({ label, share, color }: Props): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(100 * Math.min(1, share))}>
    <Bar
      progress={share}
      width={null}
      height={HEIGHT}
      color={color}
      unfilledColor={useColors().hairline}
      borderWidth={0}
      borderRadius={HEIGHT / 2}
    />
  </View>
);

export default ShareBar;
