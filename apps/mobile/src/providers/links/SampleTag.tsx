import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '../../theme/tokens';
import Text from '../../ui/Text';

const SampleTag = (): ReactElement => {
  const { t } = useTranslation();
  const { cautionContainer, onCautionContainer } = useColors();
  return (
    <Text style={[styles.tag, { backgroundColor: cautionContainer, color: onCautionContainer }]}>
      {t('providers.sample')}
    </Text>
  );
};

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 7, borderRadius: 9, overflow: 'hidden', fontSize: 11, lineHeight: 18 },
});

export default SampleTag;
