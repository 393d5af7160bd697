// The cards that follow the ride's own surface.
import type { RideDetail } from '@terrain/contract';
import { memo, type ReactElement } from 'react';
import RideSocialBar from '../../community/RideSocialBar';
import AboutCard from './about/AboutCard';

type Props = { ride: RideDetail };

const RideCards = ({ ride }: Props): ReactElement => (
  <>
    <RideSocialBar rideId={ride.id} />
    <AboutCard ride={ride} />
  </>
);

export default memo(RideCards);
