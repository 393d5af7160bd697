import { defineRoutes } from './route.ts';

export const weatherRoutes = defineRoutes({});
