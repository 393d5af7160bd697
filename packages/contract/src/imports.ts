import { defineRoutes } from './route.ts';

export const importRoutes = defineRoutes({});
