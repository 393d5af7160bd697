import Mapbox from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { renderInApp } from '../testing/renderInApp';
import { aTrack, northward } from '../testing/tracks';
import { boundsOf, linesOf, placeAt } from './geometry';
import TileRenderer from './TileRenderer';

const mockCamera = { setCamera: jest.fn() };
const mockSource = { setNativeProps: jest.fn() };

// The SDK's views are native, so this shows what they are told, not what they draw.
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const withHandle = (handle) =>
    function NativeView({ ref, children }) {
      useImperativeHandle(ref, handle);
      return children;
    };
  const plain = [
    'MapView',
    'RasterDemSource',
    'Terrain',
    'Atmosphere',
    'LineLayer',
    'CircleLayer',
    'MarkerView',
  ];
  return {
    ...Object.fromEntries(plain.map((name) => [name, name])),
    Camera: withHandle(() => mockCamera),
    ShapeSource: withHandle(() => mockSource),
    StyleURL: {},
    setAccessToken: jest.fn(),
  };
});

test('a flight raises the terrain, and its camera and cursor follow the sample', async () => {
  const stream = aTrack(northward(100));
  const route = linesOf(stream);
  const scene = { route, bounds: boundsOf(route), padding: {}, highlights: [], start: route[0][0] };
  const cameraAt = (idx) => ({ center: placeAt(stream, idx), bearing: idx, pitch: 70, zoom: 14 });
  const handlers = { onReady: jest.fn(), onFail: jest.fn() };
  const basemap = { kind: 'mapbox', token: 'pk.test' };
  await renderInApp(
    <TileRenderer
      {...{ basemap, stream, scene, cameraAt }}
      cursorIdx={makeMutable(40)}
      {...handlers}
    />,
  );

  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(screen.UNSAFE_getByType('Terrain')).toBeTruthy();
  const map = screen.getByTestId('tile-map');
  act(() => map.props.onDidFinishLoadingMap());
  expect(handlers.onReady).toHaveBeenCalled();
  expect(mockCamera.setCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ centerCoordinate: placeAt(stream, 40), heading: 40 }),
  );
  expect(JSON.parse(mockSource.setNativeProps.mock.lastCall[0].shape).coordinates).toEqual(
    placeAt(stream, 40),
  );
  map.props.onMapLoadingError();
  expect(handlers.onFail).toHaveBeenCalled();
});
