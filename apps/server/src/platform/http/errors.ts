import { ERROR_STATUS, type ErrorReply } from '@terrain/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, storageFull } from '../refusal.ts';

/** The system's and PostgreSQL's codes for a full disk. */
const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', '53100']);
/** A foreign key's code: the row that a call found was deleted before the call could add to it. */
const PARENT_GONE = '23503';
const DATABASE_AWAY_CODE = /^(E(CONN\w+|PIPE)|57P0[123]|08\w{3})$/;
const DATABASE_AWAY_MESSAGE = /^connect E|Connection terminated|connection error|trying to connect/;

function refusalFor(error: FastifyError, bodyLimit: number): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return new Refusal('not-found', 'No such address');
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal('too-large', `A request body may have at most ${bodyLimit / 2 ** 20} MB`);
  }
  if (error.statusCode === 413) return new Refusal('too-large', error.message);
  if (error.statusCode === 404) return new Refusal('not-found', 'No such address');
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid-request', error.message);
  }
  if (error.code === PARENT_GONE) return new Refusal('not-found', 'It has just been deleted');
  if (DISK_FULL.has(error.code)) return storageFull();
  if (DATABASE_AWAY_CODE.test(error.code) || DATABASE_AWAY_MESSAGE.test(error.message)) {
    return new Refusal('unavailable', 'The database cannot be reached; try again shortly');
  }
  return new Refusal('internal', 'Something went wrong on the server');
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error as FastifyError, request.routeOptions.bodyLimit);
  const { code, message } = refusal;
  const status = ERROR_STATUS[code];
  if (status >= 500 && refusal !== error) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  // An upload that is refused half read would stall the next request on its connection.
  request.raw.unpipe().resume();
  const body: ErrorReply = { error: { code, message } };
  void reply.code(status).type('application/json').send(body);
}
