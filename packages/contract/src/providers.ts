import { defineRoutes } from './route.ts';

export const providerRoutes = defineRoutes({});
