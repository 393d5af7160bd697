import { ensureServer } from './buildServer.js';
import { ensureWebApp } from './buildWeb.js';
import { ensureInstalled } from './install.js';

/** Installs and builds whatever is missing or out of date. */
export async function ensureBuilt() {
  ensureInstalled();
  await ensureWebApp();
  await ensureServer();
}
