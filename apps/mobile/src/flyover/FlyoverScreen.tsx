import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../api/useMe';
import RouteLoader from '../map/RouteLoader';
import type { ScreenProps } from '../shell/routes';
import { promptSubscription } from '../stores/prompts';
import EmptyBanner from '../ui/EmptyBanner';
import QueryView from '../ui/QueryView';
import ScrollColumn from '../ui/ScrollColumn';
import TopBar from '../ui/TopBar';
import FlyoverPlayer from './FlyoverPlayer';

/** Fly buttons show the paywall themselves; the check here is for an address opened directly. */
const FlyoverScreen = ({ route, navigation }: ScreenProps<'Flyover'>): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  if (me.data?.isPro) {
    return (
      <RouteLoader
        rideId={route.params.rideId}
        title={t('flyover.title')}
        refusal={t('flyover.cannot-fly')}>
        {(ride, stream) => (
          <FlyoverPlayer ride={ride} stream={stream} onClose={() => navigation.goBack()} />
        )}
      </RouteLoader>
    );
  }
  return (
    <>
      <TopBar title={t('flyover.title')} />
      <ScrollColumn>
        <QueryView query={me}>
          {() => (
            <EmptyBanner
              icon="lock-outline"
              title={t('flyover.locked')}
              hint={t('flyover.locked-hint')}
              action={{ label: t('flyover.see-plans'), onPress: () => promptSubscription() }}
            />
          )}
        </QueryView>
      </ScrollColumn>
    </>
  );
};

export default FlyoverScreen;
