#!/usr/bin/env node
import { StartupRefusal } from './platform/startupRefusal.ts';
import { startServer } from './server.ts';

try {
  const server = await startServer(process.env);
  console.log(`Cycling Terrain Analytics is running at ${server.services.config.publicUrl}`);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
} catch (error) {
  if (!(error instanceof StartupRefusal)) throw error;
  console.error(['The server cannot start:', ...error.problems].join('\n- '));
  process.exit(1);
}
