import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { TYPE } from '../theme/tokens';
import DialogFrame, { type DialogAction } from './DialogFrame';

type Props = ComponentProps<typeof DialogFrame> & { message: string; confirm: DialogAction };

const ConfirmDialog = ({ message, children, ...frame }: Props): ReactElement => (
  <DialogFrame {...frame}>
    <Text style={TYPE.body}>{message}</Text>
    {children}
  </DialogFrame>
);

export default ConfirmDialog;
