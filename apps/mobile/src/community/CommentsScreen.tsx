import type { ReactElement } from 'react';
import TopBar from '../ui/TopBar';

const CommentsScreen = (): ReactElement => <TopBar />;

export default CommentsScreen;
