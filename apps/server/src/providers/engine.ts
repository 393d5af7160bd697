import type { Services } from '../platform/services.ts';
import type { Providers } from './settings.ts';

export interface Engine extends Services {
  providers: Providers;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const fromNow = ({ clock }: Pick<Services, 'clock'>, ms: number): Date =>
  new Date(clock.now().getTime() + ms);
