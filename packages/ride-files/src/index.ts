export { writeFit } from './fit/write.ts';
export type { Recording } from './recording.ts';
export { unpackStream } from './storage/packing.ts';
export { prepareStream, type Bounds, type PreparedStream } from './storage/prepare.ts';
