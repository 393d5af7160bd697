import type { ReactElement } from 'react';

const ImportBanner = (): ReactElement | null => null;

export default ImportBanner;
