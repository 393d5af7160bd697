import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const ProgressTab = (): ReactElement => <TopBar isTab />;

export default ProgressTab;
