import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const TiersTab = (): ReactElement => <TopBar isTab />;

export default TiersTab;
