import type { ServiceInfo } from '@terrain/contract';
import type { Config } from '../platform/config.ts';

export const describeAppleSignIn: (config: Config) => ServiceInfo['apple'] = () => null;
