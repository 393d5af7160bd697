import { defineRoutes } from './route.ts';

export const segmentRoutes = defineRoutes({});
