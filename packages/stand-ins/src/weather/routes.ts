import type { Mount } from '../kit/mount.ts';

export const weatherRoutes: Mount = () => {};
