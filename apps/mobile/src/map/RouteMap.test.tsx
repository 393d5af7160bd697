import { METRES_PER_DEGREE } from '@terrain/analytics';
import { sampleHistory, sampleStream } from '@terrain/sample-rider';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../testing/renderInApp';
import { aTrack, northward } from '../testing/tracks';
import { crossesSampleLandscape } from './basemap';
import { linesOf } from './geometry';
import RouteMap from './RouteMap';

const northingsOf = (lines) =>
  lines.map((line) => line.map(([, lat]) => Math.round(lat * METRES_PER_DEGREE)));

test('the line bridges a dropped fix, but not a hidden stretch', () => {
  const points = northward(60).map((point, i) => (i === 5 || (i > 20 && i < 40) ? null : point));
  expect(northingsOf(linesOf(aTrack([null, ...points])))).toEqual([
    [0, 200],
    [400, 600],
  ]);
});

test('the line keeps its corners and its dead turns, and nothing between them', () => {
  const east = northward(30).map(([, metres]) => [metres, 100]);
  const points = [...northward(50), ...northward(49).reverse().slice(0, 40), ...east];
  expect(northingsOf(linesOf(aTrack(points)))).toEqual([[0, 500, 100, 100]]);
});

test('only a ride that lies on the sample landscape gets its tiles', () => {
  const { rides } = sampleHistory({ seed: 1, rideCount: 40, lastDay: '2026-08-01' });
  const streams = rides.filter(({ summary }) => summary.polyline).map(sampleStream);
  expect(streams.every(crossesSampleLandscape)).toBe(true);
  const [stream] = streams;
  expect(crossesSampleLandscape({ ...stream, altM: stream.altM.map((m) => m + 900) })).toBe(false);
  expect(crossesSampleLandscape({ ...stream, lat: stream.lat.map((lat) => lat + 3) })).toBe(false);
});

test('the plain view draws the route, its highlights and its pins, and places a tap', async () => {
  const onTap = jest.fn();
  const stream = aTrack([null, ...northward(100)]);
  await renderInApp(
    <RouteMap stream={stream} highlights={[{ startIdx: 10, endIdx: 20 }]} onTap={onTap} />,
  );
  const map = screen.getByTestId('plain-map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 300, height: 264 } } });
  expect(screen.getByTestId('map-highlights').props.d).toMatch(/^M150 214.*L150 194$/);
  expect(screen.getAllByTestId(/^map-(start|finish)$/)).toHaveLength(2);

  fireEvent(map, 'responderRelease', { nativeEvent: { locationX: 150, locationY: 132 } });
  const [place, reachM] = onTap.mock.calls[0];
  expect(place.lat).toBeCloseTo(stream.lat[51], 7);
  expect(reachM).toBeCloseTo(140);
});
