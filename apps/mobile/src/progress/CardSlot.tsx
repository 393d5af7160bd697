// A card in sight follows the controls at once; one out of sight catches up when there is time.
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../theme/tokens';
import { useLagging } from '../ui/useLagging';
import type { ProgressView } from './controls/useProgressView';
import { useView } from './controls/viewContext';
import type { Card } from './sections';

type Props = {
  Card: Card;
  index: number;
  isInSight: boolean;
  onHeight: (index: number, height: number) => void;
};

/** What a card is taken to measure until it is drawn. */
export const USUAL_CARD_HEIGHT = 400;

const CardSlot = ({ Card, index, isInSight, onHeight }: Props): ReactElement => {
  const view = useView();
  const shown = useLagging<ProgressView | null>(view, null, isInSight ? 0 : undefined);
  const card = useMemo(() => shown && <Card view={shown} />, [Card, shown]);
  return (
    <View
      aria-busy={shown !== view}
      style={card ? styles.drawn : styles.waiting}
      onLayout={({ nativeEvent }) => onHeight(index, nativeEvent.layout.height)}>
      {card}
    </View>
  );
};

const styles = StyleSheet.create({
  drawn: { gap: SIZES.gap },
  waiting: { height: USUAL_CARD_HEIGHT },
});

export default memo(CardSlot);
