#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { readConfig } from './platform/config.ts';
import { backUp, restore } from './platform/database/backup.ts';
import { pairingCode } from './platform/http/localGuard.ts';
import { StartupRefusal } from './platform/startupRefusal.ts';
import { checkProviders } from './providers/operator.ts';
import { VERSION } from './release.ts';
import { startServer } from './server.ts';

const STOP_DEADLINE_MS = 25_000;
const USAGE = `Usage: cycling-terrain-analytics [command]

  (no command)     Run the server
  backup FOLDER    Copy the embedded database and its key to a new folder
  restore FOLDER   Fill an empty DATA_DIR from a backup
  check-providers  Try each provider's credentials and webhook
  --version

Settings come from the environment and from ./.env; see docs/operations.md.`;

async function serve(): Promise<void> {
  const server = await startServer(process.env);
  const { config, log, secrets } = server.services;

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      log.info({ signal }, 'Stopping');
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }

  const running = `Cycling Terrain Analytics is running at ${config.publicUrl}`;
  if (config.mode === 'production') log.info({ version: VERSION, port: config.port }, running);
  else console.log(running);
  if (config.needsPairing) {
    const code = pairingCode(secrets);
    console.log(
      `The pairing code is ${code}. On the phone, open ${config.publicUrl}/?pairing=${code}`,
    );
  }
}

function embeddedDataDir(): string {
  const { dataDir, databaseUrl } = readConfig(process.env);
  if (databaseUrl) throw new StartupRefusal('DATABASE_URL is set: use pg_dump and pg_restore.');
  return dataDir;
}

async function run([command, ...rest]: string[]): Promise<void> {
  if (command === undefined) return serve();
  if (command === '--version') return console.log(VERSION);
  if (command === '--help') return console.log(USAGE);
  if (command === 'backup' && rest.length === 1) {
    await backUp(embeddedDataDir(), resolve(rest[0]));
    return console.log(`Backed up to ${resolve(rest[0])}`);
  }
  if (command === 'restore' && rest.length === 1) {
    await restore(resolve(rest[0]), embeddedDataDir());
    return console.log(`Restored to ${embeddedDataDir()}`);
  }
  if (command === 'check-providers') {
    const { report, isWell } = await checkProviders(readConfig(process.env));
    console.log(report);
    process.exit(isWell ? 0 : 1);
  }
  console.error(USAGE);
  process.exit(2);
}

if (existsSync('.env')) process.loadEnvFile();
const args = process.argv.slice(2);
try {
  await run(args);
} catch (error) {
  if (!(error instanceof StartupRefusal)) throw error;
  const heading = args[0] ? `The ${args[0]} was not done:` : 'The server cannot start:';
  console.error([heading, ...error.problems].join('\n- '));
  process.exit(1);
}
