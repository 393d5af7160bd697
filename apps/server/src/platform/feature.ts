import type { ParsedInput, RouteName, RouteReply, Routes } from '@terrain/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Work } from './jobTypes.ts';
import type { RiderViewer, Viewer } from './viewer.ts';

interface ViewerByAccess {
  public: null;
  reader: Viewer;
  rider: RiderViewer;
  subscriber: RiderViewer;
}

export type Call<Name extends RouteName> = ParsedInput<Name> & {
  viewer: ViewerByAccess[Routes[Name]['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A handler that has sent its own reply, such as a 304, returns `reply`. */
export type Handlers = {
  [Name in RouteName]?: (call: Call<Name>) => Promise<RouteReply<Name> | FastifyReply>;
};

/** What a feature folder gives the server. Its `feature.ts` builds one from the services. */
export interface Feature {
  /** Routes of the contract; access is checked and input validated before a handler runs. */
  handlers?: Handlers;
  /** Routes that the app never calls, such as webhooks and OAuth redirects. */
  outsideRoutes?: (app: FastifyInstance) => void | Promise<void>;
  /** Turns credentials into a viewer, keyed by their Authorization scheme. */
  identify?: Record<string, (token: string) => Promise<Viewer>>;
  jobs?: (work: Work) => void;
  /** Runs once the server is ready. */
  start?: () => Promise<void>;
  stop?: () => Promise<void>;
}
