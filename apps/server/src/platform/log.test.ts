import { expect, test } from 'vitest';
import { createLog } from './log.ts';

function lineOf(facts, message = 'Something happened') {
  let line = '';
  const env = { WAHOO_WEBHOOK_SECRET: 'hunter2-from-settings', PORT: '3000' };
  createLog({ logLevel: 'info', role: 'all', env }, { write: (text) => (line = text) }).warn(
    facts,
    message,
  );
  return line;
}

test.each([
  ['a field', { link: { refreshToken: 'hunter2"quoted' } }],
  ['a setting', { url: '/webhooks/wahoo/hunter2-from-settings' }],
  ['a query', { url: 'https://provider.test/token?grant=x&client_secret=hunter2&page=1' }],
  ['an OAuth code', { url: '/providers/strava/callback?code=hunter2' }],
  ['a credential', { err: new Error('Refused Bearer hunter2hunter2hunter2') }],
  ['a quoted reply', { err: new Error('Bad reply {"access_token": "hunter2"}') }],
  ['a cause', { err: new Error('Failed', { cause: new Error('postgres://app:hunter2@db/app') }) }],
  ["an error's other fields", { err: Object.assign(new Error('Failed'), { detail: 'hunter2' }) }],
])('a secret in %s is removed, and the line stays JSON', (_, facts) => {
  const line = lineOf(facts);
  expect(line).not.toContain('hunter2');
  expect(JSON.parse(line)).toMatchObject({ level: 'warn', role: 'all', msg: 'Something happened' });
});

test("an error's code and message stay", () => {
  const err = Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  expect(JSON.parse(lineOf({ err })).err).toMatchObject({
    code: 'ENOSPC',
    message: 'No space left',
  });
});
