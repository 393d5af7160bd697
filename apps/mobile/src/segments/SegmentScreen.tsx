import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const SegmentScreen = (): ReactElement => <TopBar />;

export default SegmentScreen;
