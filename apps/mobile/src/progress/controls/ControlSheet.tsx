// The sheet that holds the range or the filter choices. They apply at once, so it only closes.
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DialogFrame from '../../ui/DialogFrame';

export type Sheet = 'range' | 'filter' | 'dates' | null;
export type ChoicesProps = { onOpen: (sheet: Sheet) => void };

type Props = ChoicesProps & { title: string; Choices: ComponentType<ChoicesProps> };

const ControlSheet = ({ title, Choices, onOpen }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <DialogFrame
      isSheet
      title={title}
      dismissLabel={t('progress.done')}
      onDismiss={() => onOpen(null)}>
      <Choices onOpen={onOpen} />
    </DialogFrame>
  );
};

export default memo(ControlSheet);
