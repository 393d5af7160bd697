import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const LinkedScreen = (): ReactElement => <TopBar />;

export default LinkedScreen;
