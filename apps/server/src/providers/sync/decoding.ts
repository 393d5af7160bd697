import type { RideSummary } from '@terrain/analytics';
import { RideFileError, type PreparedStream } from '@terrain/ride-files';
import type { DecodedRide, Decoder } from '../../decoding/decoder.ts';
import { ProviderFault } from '../adapter/fault.ts';
import type { Entry, FileEntry, RideEntry, Samples } from '../adapter/types.ts';

export interface ReadyRide extends Omit<RideEntry, 'samples'> {
  stream: PreparedStream | 'pending' | 'none';
}

/** An entry whose samples, if it came with any, are analysed and packed for storage. */
export type Ready = ReadyRide | Exclude<Entry, RideEntry>;

/** Undefined when the file holds another sport. */
async function rideIn(decoder: Decoder, file: Uint8Array): Promise<DecodedRide | undefined> {
  try {
    return (await decoder.readFile(file))[0];
  } catch (error) {
    throw error instanceof RideFileError ? new ProviderFault('unreadable') : error;
  }
}

/** The stream, and the summary with what only a file tells of the device. */
export async function decodeSamples(
  decoder: Decoder,
  summary: RideSummary,
  samples: Samples | null,
): Promise<DecodedRide> {
  if (!samples) return { summary, stream: 'none' };
  if ('stream' in samples) {
    const { stream } = samples;
    return { summary, stream: stream.t.length > 1 ? await decoder.prepare(stream) : 'none' };
  }
  const ride = await rideIn(decoder, samples.file);
  if (!ride) return { summary, stream: 'none' };
  const { deviceName, ftpW, utcOffsetS } = ride.summary;
  return {
    stream: ride.stream,
    summary: {
      ...summary,
      deviceName: summary.deviceName ?? deviceName,
      ftpW: summary.ftpW ?? ftpW,
      utcOffsetS: summary.utcOffsetS ?? utcOffsetS,
    },
  };
}

async function decodeFileEntry(decoder: Decoder, entry: FileEntry): Promise<Ready> {
  const { externalId, revision, opened } = entry;
  if (!opened) return entry;
  const ride = await rideIn(decoder, opened.file);
  if (!ride) return { kind: 'skipped', externalId, cause: 'other-sport' };
  const { name, kind } = ride.summary;
  const summary = {
    ...ride.summary,
    name: entry.name ?? name,
    kind: opened.isEbike ? 'ebike' : kind,
  };
  return { kind: 'ride', externalId, revision, summary, stream: ride.stream };
}

export async function decodeEntry(decoder: Decoder, entry: Entry): Promise<Ready> {
  if (entry.kind === 'file') return decodeFileEntry(decoder, entry);
  if (entry.kind !== 'ride') return entry;
  const { samples, ...ride } = entry;
  if (samples === 'later') return { ...ride, stream: 'pending' };
  if (samples === 'none') return { ...ride, stream: 'none' };
  return { ...ride, ...(await decodeSamples(decoder, ride.summary, samples)) };
}
