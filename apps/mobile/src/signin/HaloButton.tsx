import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon } from 'react-native-paper';
import { PRESSED, TYPE, useColors } from '../theme/tokens';
import Text from '../ui/Text';

type Props = {
  icon: string;
  label: string;
  caption: string;
  fill: string;
  isBusy?: boolean;
  onPress: () => void;
};

/** A large button in a pale halo, with a caption beneath. */
const HaloButton = ({ icon, label, caption, fill, isBusy, onPress }: Props): ReactElement => {
  const colors = useColors();
  return (
    <View style={styles.stack}>
      <Pressable
        role="button"
        aria-label={label}
        disabled={isBusy}
        onPress={onPress}
        style={({ pressed }) => [
          styles.halo,
          { backgroundColor: colors.surfaceVariant },
          pressed && PRESSED,
        ]}>
        <View style={[styles.face, { backgroundColor: fill }]}>
          {isBusy ? (
            <ActivityIndicator size={20} color={colors.onPrimary} />
          ) : (
            <Icon source={icon} size={22} color={colors.onPrimary} />
          )}
          <Text style={[styles.label, { color: colors.onPrimary }]}>{label}</Text>
        </View>
      </Pressable>
      <Text style={[styles.caption, { color: colors.onSurfaceVariant }]}>{caption}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: 6 },
  halo: { padding: 6, borderRadius: 21 },
  face: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: 15,
  },
  label: { flexShrink: 1, fontSize: 18, fontWeight: '500' },
  caption: { ...TYPE.caption, textAlign: 'center' },
});

export default HaloButton;
