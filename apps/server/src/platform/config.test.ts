import { expect, test } from 'vitest';
import { readConfig } from './config.ts';

const production = { PUBLIC_URL: 'https://rides.test/', SECRET_KEY: 'k'.repeat(32) };

test('with no settings the server is local and on loopback, whatever HOST says', () => {
  expect(readConfig({ HOST: '0.0.0.0', DATABASE_URL: '' })).toMatchObject({
    mode: 'local',
    host: '127.0.0.1',
    databaseUrl: undefined,
    trustedProxies: [],
    problems: [],
  });
});

test('PUBLIC_URL means production', () => {
  expect(readConfig(production)).toMatchObject({
    mode: 'production',
    publicUrl: 'https://rides.test',
    problems: [],
  });
});

test.each([
  [{ SECRET_KEY: '' }, 'SECRET_KEY is missing'],
  [{ SAMPLE_RIDES: '10' }, 'SAMPLE_RIDES is for local mode'],
  [{ STAND_INS_URL: 'http://127.0.0.1:1' }, 'STAND_INS_URL is for local mode'],
  [{ PUBLIC_URL: 'http://rides.test' }, 'must use https'],
  [{ ROLE: 'worker' }, 'needs DATABASE_URL'],
])('production with %o has a problem', (changes, problem) => {
  expect(readConfig({ ...production, ...changes }).problems).toEqual([
    expect.stringContaining(problem),
  ]);
});

test('every malformed setting is named at once', () => {
  const env = { PORT: 'eighty', PUBLIC_URL: 'rides.test', SECRET_KEY: 'short' };
  expect(() => readConfig(env)).toThrow(/PUBLIC_URL: .*\nPORT: .*\nSECRET_KEY: /);
});
