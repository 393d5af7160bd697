import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const DrawSegmentScreen = (): ReactElement => <TopBar />;

export default DrawSegmentScreen;
