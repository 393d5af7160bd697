// Stands where a figure or a chart would be, and says why it is not there.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SIZES, TYPE, useColors } from '../../theme/tokens';
import ActionButton from '../../ui/ActionButton';

type Props = {
  icon: string;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
};

const Absence = ({ icon, title, hint, action }: Props): ReactElement => {
  const colors = useColors();
  return (
    <View style={[styles.box, { backgroundColor: colors.wash }]}>
      <View style={styles.row}>
        <Icon source={icon} size={22} color={colors.onSurfaceVariant} />
        <View style={styles.texts}>
          <Text style={styles.title}>{title}</Text>
          {hint !== undefined && (
            <Text style={[TYPE.line, { color: colors.onSurfaceVariant }]}>{hint}</Text>
          )}
        </View>
      </View>
      {action && (
        <ActionButton mode="contained" style={styles.action} onPress={action.onPress}>
          {action.label}
        </ActionButton>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { borderRadius: 10, padding: SIZES.inset, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SIZES.inset },
  texts: { flex: 1, gap: 2 },
  title: { ...TYPE.body, fontWeight: '600' },
  action: { alignSelf: 'flex-end' },
});

export default Absence;
