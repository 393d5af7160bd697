import { timeShareWith, type HistoryRide } from '@terrain/analytics';
import { formatPercent } from '../../format/figures';
import { t } from '../../i18n';

export const lacksFtp = (rides: readonly HistoryRide[]): boolean =>
  rides.some((ride) => ride.npW !== null && ride.tss === null);

/** Why these rides have no load to show. */
export const noLoadText = (rides: readonly HistoryRide[]): string =>
  t(`progress.empty.${rides.length === 0 ? 'no-rides' : lacksFtp(rides) ? 'ftp' : 'load'}`);

/** How much of the riding the load stands for. */
export function coverageText(rides: readonly HistoryRide[]): string {
  const share = timeShareWith(rides, 'tss');
  return share < 1
    ? t('progress.load.coverage', { share: formatPercent(Math.min(share, 0.99)) })
    : t('progress.load.full-coverage');
}
