import '@rnmapbox/maps/setup-jest';
import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { AREA } from '../../test/fixtures/area';
import { advanceTime } from '../../test/renderApp';
import { createCamera } from '../components/map/camera';
import { createAreaSources } from '../components/map/mapStyle';
import { lightColors } from '../styles/theme/colors';
import { STYLE_TIMEOUT_MS, VIEWPORT_DELAY_MS, createMapboxMap } from './mapboxMap';

const { RNMBXModule } = NativeModules;
// The vendor's mock omits this event, which both native modules declare.
RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

const getMapProps = () => screen.UNSAFE_getByType(Mapbox.MapView).props;

async function renderMap({ accessToken = 'pk.test', ...props } = {}) {
  const { MapView } = createMapboxMap(accessToken);
  render(
    <MapView
      sources={createAreaSources(AREA, lightColors)}
      camera={createCamera({ padding: { top: 100 }, overviewBounds: AREA.bounds })}
      backgroundColor={lightColors.map.land}
      ornamentOffset={0}
      {...props}
    />,
  );
  await advanceTime(0);
}

/** The library mounts the native view, and its children, after the first layout. */
async function layOutMap() {
  const layout = { width: 390, height: 844 };
  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}

beforeEach(() => {
  RNMBXModule.setAccessToken.mockResolvedValue('pk.test');
});

test('without an access token a notice replaces the map', async () => {
  await renderMap({ accessToken: '' });

  expect(screen.getByText(/The map is not available/)).toBeOnTheScreen();
});

test('the map is not mounted until the access token is set', async () => {
  RNMBXModule.setAccessToken.mockReturnValue(new Promise(() => {}));

  await renderMap();

  expect(screen.UNSAFE_queryByType(Mapbox.MapView)).toBeNull();
});

test('telemetry is turned off', async () => {
  await renderMap();

  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a style that fails to load is replaced by the inline style', async () => {
  await renderMap();

  act(() => getMapProps().onMapLoadingError());

  expect(getMapProps().styleURL).toBeUndefined();
  expect(JSON.parse(getMapProps().styleJSON).layers).toMatchObject([{ type: 'background' }]);
});

test('a style that does not load within the timeout is replaced by the inline style', async () => {
  await renderMap();

  await advanceTime(STYLE_TIMEOUT_MS);

  expect(getMapProps().styleJSON).toBeDefined();
});

test('a failed tile keeps a loaded style', async () => {
  await renderMap();

  act(() => getMapProps().onDidFinishLoadingStyle());
  act(() => getMapProps().onMapLoadingError());

  expect(getMapProps().styleURL).toBe(Mapbox.StyleURL.Light);
});

test('layers use the property names of the library', async () => {
  await renderMap();

  await layOutMap();

  const layers = screen.UNSAFE_getAllByType(Mapbox.LineLayer).map((layer) => layer.props);
  expect(layers.find(({ id }) => id === 'reinette-outline')).toMatchObject({
    sourceID: 'reinette-outline',
    style: { lineColor: lightColors.map.outline, lineDasharray: [3, 3], lineCap: 'round' },
  });
});

test('the camera starts on the bounds, inside the padding', async () => {
  await renderMap();

  await layOutMap();

  expect(screen.UNSAFE_getByType(Mapbox.Camera.type).props.defaultSettings).toMatchObject({
    bounds: { sw: [6.4, 44.8], ne: [6.8, 45.1] },
    padding: { paddingTop: 140, paddingBottom: 40 },
  });
});

test('a press is reported as a point', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  getMapProps().onPress({ geometry: { type: 'Point', coordinates: [6.63, 44.89] } });

  expect(onPress).toHaveBeenCalledWith({ lat: 44.89, lng: 6.63 });
});

test('a camera movement is reported once, without waiting for tiles', async () => {
  const onViewportChange = jest.fn();
  const bounds = { sw: [6, 44], ne: [7, 45] };
  await renderMap({ onViewportChange });

  getMapProps().onCameraChanged({ properties: { zoom: 11, bounds } });
  getMapProps().onCameraChanged({ properties: { zoom: 12, bounds } });
  await advanceTime(VIEWPORT_DELAY_MS);

  expect(onViewportChange.mock.calls).toEqual([[{ zoom: 12, bounds: [6, 44, 7, 45] }]]);
});
