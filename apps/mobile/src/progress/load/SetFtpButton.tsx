// Leads a rider whose rides have power to the one setting that their load still needs.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../api/useViewer';
import ActionButton from '../../ui/ActionButton';

const SetFtpButton = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useViewer().isRider) return null;
  return (
    <ActionButton
      mode="contained"
      onPress={() => navigation.navigate('Thresholds', { kind: 'ftpW' })}>
      {t('progress.load.set-ftp')}
    </ActionButton>
  );
};

export default SetFtpButton;
