import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const CommunityTab = (): ReactElement => <TopBar isTab />;

export default CommunityTab;
