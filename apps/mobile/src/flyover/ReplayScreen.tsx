import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const ReplayScreen = (): ReactElement => <TopBar />;

export default ReplayScreen;
