import type { FastifyInstance } from 'fastify';
import { Refused } from '../../kit/refused.ts';
import { watch } from '../../kit/serve.ts';
import type { StandIn } from '../../kit/standIn.ts';
import { fitOf } from '../../rides/heldRide.ts';
import { athleteOfRideId } from '../../rides/library.ts';
import { FILE_FOLDER } from './workouts.ts';

/** Wahoo's file host: another origin, outside the quota, that must never see a token. */
export function serveWahooFiles(app: FastifyInstance, standIn: StandIn): void {
  watch(app, standIn);
  app.get<{ Params: { id: string } }>(`${FILE_FOLDER}/:id/:name`, async (request, reply) => {
    if (request.headers.authorization) {
      standIn.violations.push({ kind: 'leakedToken', call: `GET ${request.url}` });
      throw new Refused(403, '<Error><Code>AccessDenied</Code></Error>');
    }
    const { id } = request.params;
    const ride = standIn.ride(athleteOfRideId(Number(id)), id);
    return reply.type('application/octet-stream').send(fitOf(ride));
  });
}
