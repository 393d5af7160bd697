import type { FastifyInstance } from 'fastify';
import type { Controls } from './kit/controls.ts';
import { forEachProvider, type StandInId } from './providers/all.ts';

export type AllControls = Record<StandInId, Controls>;

/** `POST /controls/<provider>/<name>` takes the arguments as a JSON array. */
export function serveControls(app: FastifyInstance, all: AllControls): void {
  for (const [id, controls] of Object.entries(all)) {
    for (const [name, control] of Object.entries(controls)) {
      app.post<{ Body: unknown[] }>(
        `/controls/${id}/${name}`,
        { schema: { body: { type: 'array' } }, bodyLimit: 16 * 1024 * 1024 },
        async ({ body }) => ({
          result: await (control as (...args: unknown[]) => Promise<unknown>)(...body),
        }),
      );
    }
  }
}

/** The controls of stand-ins that run in another thread or process. */
export function remoteControls(url: string): AllControls {
  const call = async (path: string, args: unknown[]): Promise<unknown> => {
    const response = await fetch(`${url}/controls/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(args),
    });
    if (!response.ok) throw new Error(`${path} gave ${response.status}: ${await response.text()}`);
    return ((await response.json()) as { result: unknown }).result;
  };
  return forEachProvider(
    (id) =>
      new Proxy({} as Controls, {
        // With a `then`, the controls would be mistaken for a promise.
        get: (_, name) =>
          name === 'then' ? undefined : (...args: unknown[]) => call(`${id}/${String(name)}`, args),
      }),
  );
}
