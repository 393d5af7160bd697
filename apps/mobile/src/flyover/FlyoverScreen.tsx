import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const FlyoverScreen = (): ReactElement => <TopBar />;

export default FlyoverScreen;
