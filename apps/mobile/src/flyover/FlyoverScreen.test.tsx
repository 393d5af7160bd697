import { screen } from '@testing-library/react-native';
import { useConnection } from '../stores/connection';
import { aRide } from '../testing/fixtures';
import { renderInApp } from '../testing/renderInApp';
import { asReply, aTrack, northward } from '../testing/tracks';
import FlyoverScreen from './FlyoverScreen';

const fly = ({
  ride = {},
  stream = aTrack(northward(100)),
  mapboxToken = null,
  isPro = true,
} = {}) =>
  renderInApp(<FlyoverScreen route={{ params: { rideId: 'ride' } }} />, {
    user: { isPro },
    replies: {
      getRide: { ...aRide({ streamState: 'ready' }), isOwn: true, ...ride },
      getStream: asReply(stream),
      getServiceInfo: { mapboxToken, hasSampleTiles: true },
    },
  });

afterEach(() => useConnection.setState({ hasNetwork: true }));

test('a free rider who opens its address is offered the plans', async () => {
  const { calls } = await fly({ isPro: false });
  expect(await screen.findByText('Flyover needs a subscription')).toBeTruthy();
  expect(calls.map(({ name }) => name)).not.toContain('getStream');
});

test.each([
  [{ kind: 'indoor' }, /ridden indoors/],
  [{ streamState: 'pending' }, /still importing/],
  [{ streamState: 'none' }, /totals alone/],
  [{ isRouteHidden: true, isOwn: false }, /not shared with you/],
  [{}, /without positions/],
])('a ride with no route says why it cannot be flown: %j', async (ride, reason) => {
  await fly({ ride, stream: aTrack([null, null, null]) });
  expect(await screen.findByText(reason)).toBeTruthy();
  expect(screen.getByText('This ride cannot be flown')).toBeTruthy();
});

test('a ride outside the tiles plays on the plain view', async () => {
  await fly();
  expect(await screen.findByText('No 3D terrain is available for this ride')).toBeTruthy();
  expect(screen.getByTestId('plain-map')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeTruthy();
});

test('offline, it says that terrain needs a connection', async () => {
  useConnection.setState({ hasNetwork: false });
  await fly({ mapboxToken: 'pk.test' });
  expect(await screen.findByText('Terrain needs a connection')).toBeTruthy();
});
