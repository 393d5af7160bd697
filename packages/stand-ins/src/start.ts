import { mkdir } from 'node:fs/promises';
import formBody from '@fastify/formbody';
import fastify from 'fastify';
import { appleRoutes } from './apple/routes.ts';
import { controlsOf } from './kit/controls.ts';
import { savedIn } from './kit/saved.ts';
import { serveProvider } from './kit/serve.ts';
import { StandIn, type Surroundings } from './kit/standIn.ts';
import { forEachProvider, PROVIDERS } from './providers/all.ts';
import { serveWahooFiles } from './providers/wahoo/files.ts';
import { serveControls, type AllControls } from './remote.ts';
import { ridesInFolder } from './rides/folder.ts';
import { generatedRides } from './rides/generated.ts';
import { tileRoutes } from './tiles/routes.ts';
import { weatherRoutes } from './weather/routes.ts';

export interface StandInOptions {
  /** How many generated rides every athlete starts with; none unless given. */
  sampleRides?: number;
  /** A folder of ride files to serve in their place. */
  sampleDir?: string;
  /** Enforces each provider's published quota. */
  quotas?: 'real';
  /** Epoch milliseconds. */
  now?: () => number;
  /** Where tokens and changes are kept, so that links survive a restart. */
  stateDir?: string;
  port?: number;
}

export interface StandIns {
  /** Each service is under its id, as in `${url}/strava`. */
  url: string;
  /** The origin of Wahoo's files. */
  filesUrl: string;
  controls: AllControls;
  sendWebhooksTo(serverUrl: string): Promise<void>;
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';
const SERVICES = { weather: weatherRoutes, tiles: tileRoutes, apple: appleRoutes };

export async function startStandIns(options: StandInOptions = {}): Promise<StandIns> {
  const { sampleRides = 0, sampleDir, stateDir, now = Date.now, port = 0 } = options;
  if (stateDir) await mkdir(stateDir, { recursive: true });
  const surroundings: Surroundings = {
    now,
    open: savedIn(stateDir),
    realQuotas: options.quotas === 'real',
    origins: { api: '', files: '' },
  };
  const history = sampleDir ? ridesInFolder(sampleDir) : generatedRides(sampleRides, surroundings);
  const standIns = forEachProvider((id) => {
    const held = history.filter((_, position) => sampleDir || PROVIDERS[id].holds(position));
    return new StandIn(id, PROVIDERS[id], held, surroundings);
  });
  const controls = forEachProvider((id) => controlsOf(standIns[id]));

  const [api, files] = [0, 1].map(() => fastify({ forceCloseConnections: true }));
  api.register(formBody);
  for (const standIn of Object.values(standIns)) {
    api.register(async (app) => serveProvider(app, standIn), { prefix: `/${standIn.id}` });
  }
  for (const [id, mount] of Object.entries(SERVICES)) {
    api.register(async (app) => mount(app, { now }), { prefix: `/${id}` });
  }
  serveControls(api, controls);
  serveWahooFiles(files, standIns.wahoo);
  surroundings.origins.api = await api.listen({ host: LOOPBACK, port });
  surroundings.origins.files = await files.listen({ host: LOOPBACK, port: 0 });

  return {
    url: surroundings.origins.api,
    filesUrl: surroundings.origins.files,
    controls,
    async sendWebhooksTo(serverUrl) {
      await Promise.all(Object.values(controls).map((each) => each.sendWebhooksTo(serverUrl)));
    },
    async close() {
      for (const { outbox } of Object.values(standIns)) outbox.close();
      await Promise.all([api.close(), files.close()]);
    },
  };
}
