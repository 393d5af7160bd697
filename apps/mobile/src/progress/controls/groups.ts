import {
  RIDE_KINDS,
  TIER_GROUPS,
  tierGroupOf,
  type HistoryRide,
  type RideKind,
  type TierGroup,
} from '@terrain/analytics';
import type { Bike } from '@terrain/contract';
import { t } from '../../i18n';
import type { MarkerShape } from '../../plots/paths';
import type { SeriesLook } from '../../plots/series';
import { tierLook } from '../../theme/tierLooks';
import { SERIES_COLORS } from '../../theme/tokens';

export interface Group<Value> {
  value: Value;
  look: SeriesLook;
}

/** The tiers, bikes and kinds that a history holds. A filter changes none of them, nor their looks. */
export interface RideGroups {
  tiers: Group<TierGroup>[];
  bikes: Group<string | null>[];
  kinds: Group<RideKind>[];
}

/** One fewer than the colours, so that the pairs do not repeat before the 57th bike. */
const BIKE_MARKERS: MarkerShape[] = [
  'circle',
  'square',
  'triangle',
  'diamond',
  'star',
  'wedge',
  'dash',
];

const TIER_LOOKS = TIER_GROUPS.map((key, texture): SeriesLook => {
  const { name, color, container, marker } = tierLook(key === 'untiered' ? null : key);
  return { key, name, color, fill: container, marker, texture };
});

export const tierSeriesLook = (group: TierGroup): SeriesLook =>
  TIER_LOOKS[TIER_GROUPS.indexOf(group)];

export function groupsOf(rides: readonly HistoryRide[], bikes: readonly Bike[]): RideGroups {
  const tiers = new Set(rides.map(tierGroupOf));
  const bikeIds = new Set(rides.map((ride) => ride.bikeId));
  const kinds = new Set(rides.map((ride) => ride.kind));
  const bikeGroups = bikes.map(({ id, name }, i) => ({
    value: id,
    look: {
      key: id,
      name,
      color: SERIES_COLORS[i % SERIES_COLORS.length],
      marker: BIKE_MARKERS[i % BIKE_MARKERS.length],
    },
  }));
  const noBike = { ...tierSeriesLook('untiered'), name: t('progress.filter.no-bike') };
  return {
    tiers: TIER_GROUPS.filter((tier) => tiers.has(tier)).map((value) => ({
      value,
      look: tierSeriesLook(value),
    })),
    bikes: [...bikeGroups, { value: null, look: noBike }].filter(({ value }) => bikeIds.has(value)),
    kinds: RIDE_KINDS.filter((kind) => kinds.has(kind)).map((value) => ({
      value,
      look: { key: value, name: t(`kinds.${value}`), color: 'none' },
    })),
  };
}
