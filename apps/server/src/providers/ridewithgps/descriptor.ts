import type { Descriptor } from '../adapter/descriptor.ts';

const HOST = 'https://ridewithgps.com';

export const descriptor: Descriptor = {
  id: 'ridewithgps',
  label: 'Ride with GPS',
  addresses: {
    authorize: `${HOST}/oauth/authorize`,
    token: `${HOST}/oauth/token.json`,
    deauthorize: `${HOST}/oauth/revoke.json`,
    api: `${HOST}/api/v1`,
  },
  history: 'unordered',
  quota: { windows: [], onTheClock: false },
  suppliesBikes: true,
  linkTo: (externalId) => ({
    text: 'View on Ride with GPS',
    url: `${HOST}/trips/${encodeURIComponent(externalId)}`,
  }),
};
