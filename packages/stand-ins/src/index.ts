export { SAMPLE_CLIENT } from './kit/client.ts';
export type { Controls } from './kit/controls.ts';
export { remoteControls, type AllControls } from './remote.ts';
export type { RidePlan } from './rides/plan.ts';
export { startStandIns, type StandInOptions, type StandIns } from './start.ts';
