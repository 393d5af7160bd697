import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';

export const accountsFeature: (services: Services) => Feature = () => ({});
