import type { FastifyInstance } from 'fastify';

/** Adds one service's real paths to `app`, which is already under that service's prefix. */
export type Mount = (app: FastifyInstance, context: { now: () => number }) => void | Promise<void>;
