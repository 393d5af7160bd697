import { pathToFileURL } from 'node:url';
import { ensureBuilt } from './lib/build.js';
import { SERVER_BUNDLE } from './lib/buildServer.js';

await ensureBuilt();
// In this process, so that a signal reaches the server itself.
await import(pathToFileURL(SERVER_BUNDLE).href);
