export type { Listing } from './archive/listings.ts';
export { RideFileError, type FileFault } from './errors.ts';
export { writeFit } from './fit/write.ts';
export { LIMITS, overLimit } from './limits.ts';
export { readRideFile } from './read.ts';
export type { Recording } from './recording.ts';
export { unpackStream } from './storage/packing.ts';
export { prepareStream, type Bounds, type PreparedStream } from './storage/prepare.ts';
