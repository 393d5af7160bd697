import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const BikesScreen = (): ReactElement => <TopBar />;

export default BikesScreen;
