import type { ReactElement } from 'react';

const LikelyPairBanner = (): ReactElement | null => null;

export default LikelyPairBanner;
