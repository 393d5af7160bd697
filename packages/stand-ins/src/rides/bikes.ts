import { hashOf } from '../kit/hash.ts';
import type { HeldRide } from './heldRide.ts';

export interface Bike {
  id: number;
  name: string;
}

export function bikeOf({ athleteId, summary: { bike } }: HeldRide): Bike | null {
  return bike && { id: hashOf(`${athleteId}:${bike.externalId}`), name: bike.name ?? 'Bike' };
}

export function bikesOf(rides: HeldRide[]): Bike[] {
  const oneRideEach = new Map(rides.map((ride) => [ride.summary.bike?.externalId, ride]));
  return [...oneRideEach.values()].flatMap((ride) => bikeOf(ride) ?? []);
}
