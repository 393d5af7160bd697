import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';

export const importsFeature: (services: Services) => Feature = () => ({});
