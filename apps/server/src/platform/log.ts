import { pino, type Logger } from 'pino';
import type { Config } from './config.ts';

export type Log = Logger;

export const createLog = (config: Config): Log => pino({ level: config.logLevel });
