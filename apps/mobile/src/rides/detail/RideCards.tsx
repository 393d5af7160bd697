// The cards that follow the ride's own surface.
import type { RideDetail } from '@terrain/contract';
import { memo, type ReactElement } from 'react';
import AboutCard from './about/AboutCard';

type Props = { ride: RideDetail };

const RideCards = ({ ride }: Props): ReactElement => (
  <>
    <AboutCard ride={ride} />
  </>
);

export default memo(RideCards);
