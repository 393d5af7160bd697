import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { PRESSED, SIZES, useColors } from '../theme/tokens';
import { useBatch } from './files/batch';
import { batchReport } from './files/report';
import { newsOf } from './importNews';
import StatusLine from './StatusLine';
import { useImportWatch } from './useImportWatch';

/** Says that an import runs or has stopped, and keeps the screen around it filling in. */
const ImportBanner = (): ReactElement | null => {
  const colors = useColors();
  const navigation = useNavigation();
  const { providers, imports } = useImportWatch();
  const { batch } = useBatch();
  const news = batch?.sending ? batchReport(batch, []) : newsOf(providers.data ?? [], imports);
  if (!news) return null;

  const backgroundColor = news.tone === 'bad' ? colors.cautionContainer : colors.surfaceVariant;
  return (
    <Pressable
      role="button"
      testID="import-banner"
      onPress={() => navigation.navigate('Connect')}
      style={({ pressed }) => [styles.banner, { backgroundColor }, pressed && PRESSED]}>
      <StatusLine {...news} />
      <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: SIZES.inset,
    borderRadius: SIZES.cardRadius,
  },
});

export default ImportBanner;
