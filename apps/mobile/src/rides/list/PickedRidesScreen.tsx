import type { ReactElement } from 'react';
import TopBar from '../../ui/TopBar';

const PickedRidesScreen = (): ReactElement => <TopBar />;

export default PickedRidesScreen;
