import type { Locator, Page } from '@playwright/test';
import { dayOfIso, loadOf, packHistory, tierOf, valueOn } from '@terrain/analytics';
import type { History } from '@terrain/contract';
import { SAMPLE_BIKES, sampleHistory, sampleZones } from '@terrain/sample-rider';

/** A sample rider's history as the server would send it, without the wait for an import. */
export function sampleProgress(rideCount: number): History {
  const lastDay = new Date().toISOString().slice(0, 10);
  const { rides, ftp } = sampleHistory({ seed: 11, rideCount, lastDay });
  const columns = packHistory(
    rides.map((ride) => {
      const { summary } = ride;
      const ftpW = valueOn(ftp, ride.localDate);
      return {
        ...summary,
        ...loadOf(summary, ftpW),
        ...sampleZones(ride, ftpW ?? 0),
        id: `ride-${ride.number}`,
        day: dayOfIso(ride.localDate),
        tier: tierOf(summary.distanceM, summary.climbM),
        bikeId: summary.bike?.externalId ?? null,
      };
    }),
  );
  const bikes = SAMPLE_BIKES.map(({ number, name }) => ({ id: String(number), name }));
  return { rides: columns, bikes, credits: [], pendingRides: 0 };
}

export async function serveProgress(page: Page, history: History): Promise<void> {
  await page.route(
    ({ pathname }) => pathname === '/progress',
    (route) => route.fulfill({ json: history }),
  );
}

export const card = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('region', { name, exact: true });

export const openSection = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();
