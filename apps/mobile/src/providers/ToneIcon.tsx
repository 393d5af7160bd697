import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, Icon } from 'react-native-paper';
import { useColors } from '../theme/tokens';
import type { Tone } from './standing';

export const TONE_ICON_SIZE = 24;

type Props = { tone: Tone };

const ToneIcon = ({ tone }: Props): ReactElement => {
  const colors = useColors();
  const looks = {
    good: { source: 'check-circle', color: colors.good },
    bad: { source: 'alert-circle', color: colors.bad },
    idle: { source: 'plus-circle-outline', color: colors.secondary },
    waiting: { source: 'clock-outline', color: colors.primary },
    off: { source: 'minus-circle-outline', color: colors.outline },
  };
  return (
    <View aria-hidden style={{ width: TONE_ICON_SIZE }}>
      {tone === 'busy' ? (
        <ActivityIndicator size={TONE_ICON_SIZE - 4} />
      ) : (
        <Icon {...looks[tone]} size={TONE_ICON_SIZE} />
      )}
    </View>
  );
};

export default ToneIcon;
