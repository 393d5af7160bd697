import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const SettingsScreen = (): ReactElement => <TopBar />;

export default SettingsScreen;
