import type { Descriptor } from '../adapter/descriptor.ts';

const OAUTH = 'https://api.hammerhead.io/v1/auth/oauth';

export const descriptor: Descriptor = {
  id: 'hammerhead',
  label: 'Hammerhead',
  addresses: {
    authorize: `${OAUTH}/authorize`,
    token: `${OAUTH}/token`,
    deauthorize: `${OAUTH}/deauthorize`,
    api: 'https://api.hammerhead.io/v1/api',
  },
  history: 'unordered',
  quota: { windows: [], onTheClock: false },
};
