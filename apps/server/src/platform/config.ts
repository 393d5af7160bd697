import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupRefusal } from './startupRefusal.ts';

export type Env = Record<string, string | undefined>;

export interface Config {
  mode: 'local' | 'production';
  role: 'all' | 'api' | 'worker';
  host: string;
  port: number;
  /** Local mode is open to the operator's network, so other devices must show a code. */
  needsPairing: boolean;
  /** Other sites whose pages may call the API. */
  allowedOrigins: string[];
  /** Addresses whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** The origin at which browsers and providers reach the server, with no trailing slash. */
  publicUrl: string;
  dataDir: string;
  databaseUrl: string | undefined;
  databasePoolSize: number;
  secretKey: string | undefined;
  logLevel: string;
  /** Every setting, those of the stand-ins included. Features parse theirs with `readSettings`. */
  env: Env;
  /** Add a sentence here while a feature is built: the server then refuses to start. */
  problems: string[];
}

const origin = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'Must be an address such as https://example.com',
  })
  .refine((url) => new URL(url).pathname === '/', 'Must be an origin, with no path')
  .transform((url) => new URL(url).origin);
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const proxy = z.union([
  z.enum(['loopback', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const settings = z.object({
  PUBLIC_URL: origin.optional(),
  ALLOWED_ORIGINS: list.pipe(z.array(origin)).default([]),
  TRUSTED_PROXIES: list.pipe(z.array(proxy)).default(['loopback', 'uniquelocal']),
  LAN_ADDRESS: z
    .ipv4()
    .refine((address) => address !== '0.0.0.0', "Must be this machine's own address")
    .optional(),
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SECRET_KEY: z.string().min(32, 'Must have at least 32 characters').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

/** Parses settings, or refuses to start and names each wrong one. */
export function readSettings<Schema extends z.ZodType>(env: Env, schema: Schema): z.output<Schema> {
  const parsed = schema.safeParse(env);
  if (parsed.success) return parsed.data;
  throw new StartupRefusal(
    ...parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`),
  );
}

function productionProblems(publicUrl: string, env: Env): string[] {
  const problems = Object.keys(env)
    .filter((name) => /^(SAMPLE_|STAND_INS_|LAN_ADDRESS$)/.test(name))
    .map((name) => `${name} is for local mode and its stand-ins. Unset it, or unset PUBLIC_URL.`);
  if (!env.SECRET_KEY)
    problems.push('SECRET_KEY is missing. Make one with: openssl rand -base64 32');
  const { protocol, hostname } = new URL(publicUrl);
  if (protocol !== 'https:' && !['localhost', '127.0.0.1'].includes(hostname)) {
    problems.push('PUBLIC_URL must use https, since sessions and provider codes travel to it.');
  }
  return problems;
}

export function readConfig(givenEnv: Env): Config {
  // Compose files and .env templates pass an unset variable as an empty one.
  const env = Object.fromEntries(Object.entries(givenEnv).filter(([, value]) => value));
  const given = readSettings(env, settings);
  const isProduction = given.PUBLIC_URL !== undefined;

  const host = isProduction ? (given.HOST ?? '0.0.0.0') : (given.LAN_ADDRESS ?? '127.0.0.1');

  const problems = given.PUBLIC_URL ? productionProblems(given.PUBLIC_URL, env) : [];
  if (given.ROLE !== 'all' && !given.DATABASE_URL) {
    problems.push(`ROLE=${given.ROLE} needs DATABASE_URL: the embedded database has one process.`);
  }

  return {
    mode: isProduction ? 'production' : 'local',
    role: given.ROLE,
    host,
    port: given.PORT,
    needsPairing: !isProduction && given.LAN_ADDRESS !== undefined,
    allowedOrigins: given.ALLOWED_ORIGINS,
    trustedProxies: isProduction ? given.TRUSTED_PROXIES : [],
    publicUrl: given.PUBLIC_URL ?? `http://${host}:${given.PORT}`,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    databasePoolSize: given.DATABASE_POOL_SIZE,
    secretKey: given.SECRET_KEY,
    logLevel: given.LOG_LEVEL ?? (isProduction ? 'info' : 'warn'),
    env,
    problems,
  };
}

/** With PORT=0 the port is known only once the server listens. */
export const onPort = (config: Config, port: number): Config => ({
  ...config,
  port,
  publicUrl: config.mode === 'local' ? `http://${config.host}:${port}` : config.publicUrl,
});
