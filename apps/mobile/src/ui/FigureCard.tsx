import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { TYPE } from '../theme/tokens';
import SectionCard from './SectionCard';

type Props = {
  title: string;
  figure: string;
  unit?: string;
  /** Usually `RuledFigure`s. */
  children?: ReactNode;
  testID?: string;
};

/** One big figure. Cards in a row share its width. */
const FigureCard = ({ title, figure, unit, children, testID }: Props): ReactElement => (
  <SectionCard title={title} style={styles.card} testID={testID}>
    <Text style={TYPE.figure}>
      {figure}
      {unit !== undefined && <Text style={TYPE.title}>{` ${unit}`}</Text>}
    </Text>
    {children}
  </SectionCard>
);

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: 0 } });

export default FigureCard;
