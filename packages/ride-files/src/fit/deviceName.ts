import { getFitGarminProductDisplayName, getFitManufacturerName } from 'fit-file-parser/profile';
import { oneLine } from '../recording.ts';
import type { FitContents } from './scan.ts';

const RECORDER_INDEX = 0;
/** The profile's names for makers, where riders know them by another. */
const BRANDS: Record<string, string> = {
  development: '',
  wahoo_fitness: 'Wahoo',
  polar_electro: 'Polar',
  stages_cycling: 'Stages',
  coros: 'COROS',
  srm: 'SRM',
  tomtom: 'TomTom',
  mywhoosh: 'MyWhoosh',
};

const titleCase = (name: string): string =>
  name.replaceAll('_', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase());

export function deviceNameOf({ fileId, deviceInfo }: FitContents['first']): string | null {
  const maker = getFitManufacturerName(fileId?.manufacturer) ?? '';
  const brand = BRANDS[maker] ?? titleCase(maker);
  const model =
    (maker === 'garmin' && getFitGarminProductDisplayName(fileId?.product)) ||
    fileId?.productName ||
    (deviceInfo?.index === RECORDER_INDEX && deviceInfo.productName) ||
    '';
  return oneLine(model.toLowerCase().includes(brand.toLowerCase()) ? model : `${brand} ${model}`);
}
