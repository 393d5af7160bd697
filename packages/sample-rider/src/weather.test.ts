import { expect, test } from 'vitest';
import { isSampleStream, sampleHistory, sampleStream } from './index.ts';

const streams = sampleHistory({ seed: 3, rideCount: 120, lastDay: '2026-09-01' })
  .rides.filter(({ summary }) => summary.kind === 'outdoor')
  .map(sampleStream);

test('every outdoor sample ride is known for one', () => {
  expect(streams.filter((stream) => !isSampleStream(stream))).toHaveLength(0);
});

test('a ride at the same place but at other heights is not', () => {
  const [stream] = streams;
  expect(isSampleStream({ ...stream, altM: stream.altM.map((m) => m + 600) })).toBe(false);
});
