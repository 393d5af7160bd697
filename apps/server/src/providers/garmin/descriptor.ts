import type { Credit } from '@terrain/contract';
import type { Descriptor } from '../adapter/descriptor.ts';

const API = 'https://apis.garmin.com';

const credit = (deviceName: string | null): Credit => ({
  text: `Garmin ${deviceName?.replace(/^garmin/i, '').trim() ?? ''}`.trim(),
  url: null,
});

export const describeGarmin = (userPrefix: string, offersBackfill: boolean): Descriptor => ({
  id: 'garmin',
  label: 'Garmin Connect',
  addresses: {
    authorize: 'https://connect.garmin.com/oauth2Confirm',
    token: 'https://diauth.garmin.com/di-oauth2-service/oauth/token',
    deauthorize: `${API}${userPrefix}/user/registration`,
    api: API,
  },
  history: offersBackfill ? 'pushed' : 'none',
  quota: { windows: [{ seconds: 60, limit: 100 }], onTheClock: false },
  exportUrl: 'https://www.garmin.com/account/datamanagement/exportdata',
  credit,
  creditsDevices: /^garmin/i,
});
