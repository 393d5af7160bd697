import { defineRoutes } from './route.ts';

export const comparisonRoutes = defineRoutes({});
