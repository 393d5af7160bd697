import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../api/errors';
import { renderInApp } from '../testing/renderInApp';
import { asReply, aTrack, northward } from '../testing/tracks';
import SegmentScreen from './SegmentScreen';

const attempt = (rank, localDate, elapsedS, changes = {}) => ({
  ...{ id: `effort ${rank}`, rideId: `ride ${rank}`, rank, localDate, elapsedS, kind: 'outdoor' },
  ...{ startIdx: 0, endIdx: 100, avgPowerW: 250, avgHr: null, ...changes },
});
const segment = {
  ...{ id: 'col', name: 'Col', source: 'custom', starred: false, polyline: null, credits: [] },
  ...{ lengthM: 1000, avgGradePct: 6, bestS: 100 },
  efforts: [
    attempt(1, '2026-06-02', 100),
    attempt(2, '2026-05-01', 110),
    attempt(3, '2026-07-01', 125),
    attempt(4, '2026-04-01', 140, { startIdx: null, endIdx: null }),
  ],
};

const open = (replies = {}, options = {}) =>
  renderInApp(
    <SegmentScreen route={{ params: { segmentId: 'col' } }} navigation={{ goBack() {} }} />,
    {
      replies: { getSegment: segment, getStream: asReply(aTrack(northward(100))), ...replies },
      ...options,
    },
  );

test('the newest attempt is laid over the best, until another is chosen and replayed', async () => {
  const { visits } = await open();
  expect(await screen.findByText('At 1.00 km: 0:25 behind')).toBeTruthy();

  fireEvent.press(
    screen.getByRole('radio', { name: /1 May 2026, 1:50, \+0:10, 32.7 km\/h · 250 W/ }),
  );
  expect(await screen.findByText('At 1.00 km: 0:10 behind')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Replay the attempt of 1 May 2026' }));
  expect(visits).toMatchObject([
    { name: 'Replay', params: { rideId: 'ride 2', startIdx: 0, endIdx: 100 } },
  ]);

  fireEvent.press(screen.getByRole('radio', { name: /1 Apr 2026/ }));
  expect(await screen.findByText(/without recorded samples/)).toBeTruthy();
});

test('a star that could not be saved goes out again, and the rider is told', async () => {
  await open({ starSegment: () => Promise.reject(new ApiError('internal')) });
  fireEvent.press(await screen.findByRole('button', { name: 'Star Col' }));
  expect(await screen.findByText(/Something went wrong on the server/)).toBeTruthy();
  expect(await screen.findByRole('button', { name: 'Star Col' })).toBeTruthy();
});

test('deleting asks first', async () => {
  const { calls } = await open({ deleteSegment: () => undefined });
  const deletions = () => calls.filter(({ name }) => name === 'deleteSegment');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete segment' }));
  expect(deletions()).toHaveLength(0);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await waitFor(() => expect(deletions()).toHaveLength(1));
});
