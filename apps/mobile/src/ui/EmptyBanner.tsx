import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SIZES, TYPE, useColors } from '../theme/tokens';
import ActionButton from './ActionButton';
import SectionCard from './SectionCard';

type Props = {
  icon: string;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
};

/** Says why there is nothing here, and what to do next. */
const EmptyBanner = ({ icon, title, hint, action }: Props): ReactElement => {
  const colors = useColors();
  return (
    <SectionCard style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <Icon source={icon} size={26} color={colors.primary} />
        </View>
        <View style={styles.texts}>
          <Text style={TYPE.title}>{title}</Text>
          {hint !== undefined && (
            <Text style={[TYPE.body, { color: colors.onSurfaceVariant }]}>{hint}</Text>
          )}
        </View>
      </View>
      {action && (
        <ActionButton mode="contained" style={styles.action} onPress={action.onPress}>
          {action.label}
        </ActionButton>
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  card: { padding: SIZES.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SIZES.gap },
  disc: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: 4 },
  action: { alignSelf: 'flex-end' },
});

export default EmptyBanner;
