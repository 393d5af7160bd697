import { defineRoutes } from './route.ts';

export const sharingRoutes = defineRoutes({});
