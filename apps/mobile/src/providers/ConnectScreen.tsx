import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const ConnectScreen = (): ReactElement => <TopBar />;

export default ConnectScreen;
