// Leads a rider to the one setting that a card still needs.
import { useNavigation } from '@react-navigation/native';
import type { ThresholdKind } from '@terrain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../api/useViewer';
import ActionButton from '../../ui/ActionButton';

type Props = { kind: ThresholdKind };

const SetThresholdButton = ({ kind }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useViewer().isRider) return null;
  return (
    <ActionButton mode="contained" onPress={() => navigation.navigate('Thresholds', { kind })}>
      {t(`thresholds.${kind}.set`)}
    </ActionButton>
  );
};

export default SetThresholdButton;
