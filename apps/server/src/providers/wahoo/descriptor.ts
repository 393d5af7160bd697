import { readWindows, type Descriptor } from '../adapter/descriptor.ts';
import type { ReadSetting } from '../adapter/types.ts';

const HOST = 'https://api.wahooligan.com';

export const describeWahoo = (setting: ReadSetting): Descriptor => ({
  id: 'wahoo',
  label: 'Wahoo',
  addresses: {
    authorize: `${HOST}/oauth/authorize`,
    token: `${HOST}/oauth/token`,
    deauthorize: `${HOST}/v1/permissions`,
    api: `${HOST}/v1`,
    files: setting('FILES_URL') ?? 'https://cdn.wahooligan.com',
  },
  history: 'newest-first',
  quota: {
    windows: [
      { seconds: 300, limit: 25 },
      { seconds: 3600, limit: 100 },
      { seconds: 86_400, limit: 250 },
    ],
    onTheClock: false,
    read: (headers) =>
      readWindows([86_400, 3600, 300], {
        limit: headers.get('x-ratelimit-limit'),
        remaining: headers.get('x-ratelimit-remaining'),
      }),
    waitHeader: 'x-ratelimit-reset',
  },
});
