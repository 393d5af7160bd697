import { useNavigation } from '@react-navigation/native';
import type { HistoryRide } from '@terrain/analytics';
import { t } from '../../i18n';

export type RidesLink = { label: string; onPress: () => void };

/** Leads from a mark to its rides: straight to the ride when there is one, else to their list. */
export function useRidesLink(): (
  title: string,
  rides: readonly HistoryRide[],
) => RidesLink | undefined {
  const navigation = useNavigation();
  return (title, rides) => {
    if (rides.length === 0) return undefined;
    return {
      label: t('progress.see-rides', { count: rides.length }),
      onPress: () =>
        rides.length === 1
          ? navigation.navigate('RideDetail', { rideId: rides[0].id })
          : navigation.navigate('PickedRides', { title, rideIds: rides.map((ride) => ride.id) }),
    };
  };
}
