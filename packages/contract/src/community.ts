import { defineRoutes } from './route.ts';

export const communityRoutes = defineRoutes({});
