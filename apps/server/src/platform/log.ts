import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import type { Config, Env } from './config.ts';

export type Log = Logger;

const REMOVED = '[removed]';
const SECRET_SETTING = /SECRET|PRIVATE_KEY|PASSWORD|DATABASE_URL|DSN/;
const SECRET_NAME = String.raw`\w*(?:token|secret|password|ticket|authorization|cookie|signature)`;
/** A secret as a JSON field, a query parameter, a credential or the password in an address. */
const SECRET_IN_TEXT = [
  new RegExp(String.raw`("${SECRET_NAME}":")(?:[^"\\]|\\.)*`, 'gi'),
  new RegExp(String.raw`(\\"${SECRET_NAME}\\": ?\\")[^"\\]*`, 'gi'),
  new RegExp(String.raw`([?&](?:${SECRET_NAME}|code|state|pairing)=)[^&\s"\\]*`, 'gi'),
  /(\b(?:Bearer|Basic|Share) )[\w.~+/=-]{16,}/g,
  /(:\/\/[^\s:/@"]+:)[^\s@"\\]+(?=@)/g,
];

/** Works on the finished line, so that a secret inside an error's message goes too. */
function secretRemover(env: Env): (line: string) => string {
  const values = Object.entries(env)
    .filter(([name, value = '']) => SECRET_SETTING.test(name) && value.length >= 8)
    .map(([, value]) => JSON.stringify(value).slice(1, -1));
  return (line) => {
    for (const value of values) line = line.replaceAll(value, REMOVED);
    for (const pattern of SECRET_IN_TEXT) line = line.replace(pattern, `$1${REMOVED}`);
    return line;
  };
}

/** An error's other fields can hold a whole connection, or the row that a rider sent. */
function describeError(error: Error): object {
  if (typeof error?.message !== 'string') return { message: String(error) };
  const { type, message, stack, code } = stdSerializers.err(error) as Record<string, unknown>;
  return { type, code, message, stack };
}

export const createLog = (
  { logLevel, role, env }: Pick<Config, 'logLevel' | 'role' | 'env'>,
  destination?: DestinationStream,
): Log =>
  pino(
    {
      level: logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
      hooks: { streamWrite: secretRemover(env) },
    },
    destination,
  ).child({ role });
