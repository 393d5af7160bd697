import type { RouteName } from '@terrain/contract';
import type { AnyInput } from '../requestPath';

/** Replies that would mislead when old, or that hold a secret. Every other read is kept. */
const NEVER_KEPT = /^\/(imports|providers|likely-pairs|share-links|riders)\b/;

export const isKept = (path: string): boolean => !NEVER_KEPT.test(path);

/** The app cannot open without these, so other replies never push them out. */
export const isEssential = (name: RouteName): boolean => name === 'getMe' || name === 'getHistory';

/** After such a write the device must not hold on to rides that the rider has deleted. */
export const deletesRides = (name: RouteName, { query }: AnyInput): boolean =>
  name === 'deleteRideData' || (name === 'disconnectProvider' && query?.rides === 'delete');
