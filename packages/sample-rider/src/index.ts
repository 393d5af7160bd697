export { sampleEfforts, type SampleEffort } from './efforts.ts';
export { sampleHistory, type SampleHistory, type SampleOptions } from './history.ts';
export type { SampleRide } from './ride.ts';
export { SAMPLE_BIKES, SAMPLE_RIDER } from './rider.ts';
export { sampleStream } from './stream.ts';
export { heightAt, LANDSCAPE_BOUNDS } from './world/landscape.ts';
export { sampleSegments, type SampleSegment } from './world/segments.ts';
export { sampleZones } from './zones.ts';
export * from './tiles/index.ts';
