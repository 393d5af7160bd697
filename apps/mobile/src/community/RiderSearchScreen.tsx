import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const RiderSearchScreen = (): ReactElement => <TopBar />;

export default RiderSearchScreen;
