import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const SegmentsTab = (): ReactElement => <TopBar isTab />;

export default SegmentsTab;
