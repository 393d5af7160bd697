import { readWindows, type Descriptor } from '../adapter/descriptor.ts';

const HOST = 'https://intervals.icu';

export const descriptor: Descriptor = {
  id: 'intervals',
  label: 'Intervals.icu',
  addresses: {
    authorize: `${HOST}/oauth/authorize`,
    token: `${HOST}/api/oauth/token`,
    deauthorize: `${HOST}/api/v1/disconnect-app`,
    api: `${HOST}/api/v1`,
  },
  history: 'newest-first',
  quota: {
    windows: [
      { seconds: 1, limit: 10 },
      { seconds: 900, limit: 2500 },
      { seconds: 86_400, limit: 5000 },
    ],
    onTheClock: true,
    read: (headers) =>
      readWindows([900, 86_400], {
        limit: headers.get('x-ratelimit-limit'),
        remaining: headers.get('x-ratelimit-remaining'),
      }),
  },
  suppliesBikes: true,
  linkTo: (externalId) => ({
    text: 'View on Intervals.icu',
    url: `${HOST}/activities/${encodeURIComponent(externalId)}`,
  }),
};
