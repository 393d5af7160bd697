import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const ThresholdsScreen = (): ReactElement => <TopBar />;

export default ThresholdsScreen;
