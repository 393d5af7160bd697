import { rideChanges, type RideDetail } from '@terrain/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../../api/errors';
import DialogFrame from '../../../ui/DialogFrame';
import TextField from '../../../ui/TextField';
import { useRideChange } from './useRideChange';

type Props = { ride: RideDetail; onDismiss: () => void };

const RenameDialog = ({ ride, onDismiss }: Props): ReactElement => {
  const { t } = useTranslation();
  const [name, setName] = useState(ride.name ?? '');
  const [isTried, setTried] = useState(false);
  const { mutate, error, isPending } = useRideChange(onDismiss);
  const { data: body } = rideChanges.safeParse({ name });
  const save = (): void => {
    setTried(true);
    if (body) mutate({ params: { id: ride.id }, body });
  };
  return (
    <DialogFrame
      title={t('detail.about.rename')}
      error={error && errorText(error)}
      onDismiss={onDismiss}
      confirm={{ label: t('common.save'), onPress: save, isBusy: isPending }}>
      <TextField
        autoFocus
        label={t('detail.about.name')}
        value={name}
        error={isTried && !body ? t('detail.about.name-rule') : null}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </DialogFrame>
  );
};

export default RenameDialog;
