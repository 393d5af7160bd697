import type { ReactElement } from 'react';
import TopBar from '../../ui/TopBar';

const RideListScreen = (): ReactElement => <TopBar />;

export default RideListScreen;
