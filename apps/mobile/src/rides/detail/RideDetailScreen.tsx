import type { ReactElement } from 'react';
import TopBar from '../../ui/TopBar';

const RideDetailScreen = (): ReactElement => <TopBar />;

export default RideDetailScreen;
