// Which bike is quickest, once terrain is taken out of it.
import { rankBikes, TIERS, type BikeStanding } from '@terrain/analytics';
import { useMemo, type ReactElement } from 'react';
import { formatChange } from '../../format/figures';
import { useUnits } from '../../format/useUnits';
import { t } from '../../i18n';
import PlotCard from '../../plots/PlotCard';
import { tierLook } from '../../theme/tierLooks';
import type { ProgressView } from '../controls/useProgressView';
import FigureRow from '../parts/FigureRow';
import Headline from '../parts/Headline';
import { useRidesLink } from '../parts/useRidesLink';
import SwingBar from './SwingBar';

type Props = { view: ProgressView };

/** The advantage that fills half a row, unless one is larger. */
const MIN_FULL_SWING = 0.05;

const BikesCard = ({ view }: Props): ReactElement => {
  const { speed } = useUnits();
  const linkTo = useRidesLink();
  const rides = view.comparable;
  const bikes = useMemo(
    () =>
      rankBikes(rides).flatMap((bike) =>
        view.groups.bikes
          .filter(({ value }) => value === bike.bikeId)
          .map(({ look }) => ({ ...bike, look })),
      ),
    [rides, view.groups],
  );
  const compared = bikes.filter((bike) => bike.advantage !== null);
  const fullSwing = Math.max(
    MIN_FULL_SWING,
    ...compared.map((bike) => Math.abs(bike.advantage ?? 0)),
  );
  const detailOf = ({ isBaseline, advantage, rideCount }: BikeStanding) =>
    t(`progress.bikes.${isBaseline ? 'baseline' : advantage === null ? 'apart' : 'compared'}`, {
      rides: t('common.rides', { count: rideCount }),
    });

  return (
    <PlotCard
      title={t('progress.bikes.title')}
      subtitle={view.rangeLabel}
      emptyText={bikes.length < 2 && t('progress.empty.bikes')}
      headline={
        compared.length > 1 && (
          <Headline figure={compared[0].look.name} caption={t('progress.bikes.quickest')} />
        )
      }
      note={t('progress.bikes.note')}
      table={() => ({
        headings: [speed.unit, ...TIERS.map((tier) => tierLook(tier).name)],
        rowCount: bikes.length,
        rowAt: (row) => [
          bikes[row].look.name,
          ...bikes[row].speeds.map(({ value }) => speed.figure(value)),
        ],
      })}>
      {bikes.map((bike) => (
        <FigureRow
          key={bike.bikeId}
          look={bike.look}
          detail={detailOf(bike)}
          verdict={!bike.isBaseline && bike.advantage !== null && formatChange(bike.advantage)}
          onPress={
            linkTo(
              bike.look.name,
              rides.filter((ride) => ride.bikeId === bike.bikeId),
            )?.onPress
          }>
          {compared.length > 1 && bike.advantage !== null && (
            <SwingBar swing={bike.advantage / fullSwing} color={bike.look.color} />
          )}
        </FigureRow>
      ))}
    </PlotCard>
  );
};

export default BikesCard;
