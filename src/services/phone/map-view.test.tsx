import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneMapView } from './map-view';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

const BASE_PROPS = {
  accessibilityLabel: 'Mapa',
  colorScheme: 'dark',
  colors: { accent: '#ffc83d', onAccent: '#16130a', foreground: '#f0f1f4', card: '#1e2128' },
};
const ROUTE = {
  type: 'LineString',
  coordinates: [
    [-50, -10],
    [-50, -20],
  ],
};
const TAP = { nativeEvent: { coordinate: { latitude: -15, longitude: -47 } } };

const getMap = () => screen.getByLabelText('Mapa');
const getLines = () => screen.UNSAFE_queryAllByType('Polyline').map((line) => line.props);

afterEach(() => jest.clearAllMocks());

it('highlights the route up to the driven ratio', () => {
  render(<PhoneMapView {...BASE_PROPS} route={ROUTE} drivenRatio={0.25} />);

  const drivenLine = getLines().find((line) => line.strokeColor === BASE_PROPS.colors.accent);
  expect(drivenLine.coordinates.map((point) => point.latitude)).toEqual([-10, -12.5]);
});

it('dashes an approximate route', () => {
  render(<PhoneMapView {...BASE_PROPS} route={ROUTE} isRouteApproximate />);

  expect(getLines()).toMatchObject([{ lineDashPattern: [8, 10] }]);
});

it("marks the truck's position", () => {
  render(<PhoneMapView {...BASE_PROPS} truckPosition={{ lat: -15, lng: -50 }} />);

  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude: -15, longitude: -50 });
});

it('frames the route once the map is ready', () => {
  render(<PhoneMapView {...BASE_PROPS} route={ROUTE} />);

  fireEvent(getMap(), 'mapReady');

  const [corners] = mockFitToCoordinates.mock.lastCall;
  expect(corners.map((corner) => corner.latitude)).toEqual([-20, -10]);
});

it('sets no padding before the map is ready', () => {
  render(<PhoneMapView {...BASE_PROPS} bottomInset={28} />);

  expect(getMap().props.mapPadding).toBeUndefined();
});

it('reports a tap in pick mode', () => {
  const onPick = jest.fn();
  render(<PhoneMapView {...BASE_PROPS} onPick={onPick} />);

  fireEvent.press(getMap(), TAP);

  expect(onPick).toHaveBeenCalledWith({ lat: -15, lng: -47 });
});

it('does not move the map to a pin that the user has picked', () => {
  render(<PhoneMapView {...BASE_PROPS} onPick={jest.fn()} />);
  fireEvent(getMap(), 'mapReady');

  fireEvent.press(getMap(), TAP);
  screen.rerender(<PhoneMapView {...BASE_PROPS} onPick={jest.fn()} pin={{ lat: -15, lng: -47 }} />);

  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});
