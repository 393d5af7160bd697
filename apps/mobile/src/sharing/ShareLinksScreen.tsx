import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const ShareLinksScreen = (): ReactElement => <TopBar />;

export default ShareLinksScreen;
