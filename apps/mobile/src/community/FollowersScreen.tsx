import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const FollowersScreen = (): ReactElement => <TopBar />;

export default FollowersScreen;
