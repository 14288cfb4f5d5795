import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { version } from 'react-native-maps/package.json';
import { PhoneMapView } from './PhoneMapView';

const mockFitToCoordinates = jest.fn();
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends jest.requireActual('react').Component {
    fitToCoordinates = mockFitToCoordinates;
    render = () => this.props.children;
  },
  Marker: 'Marker',
}));

const LILLE = { lat: 50.63, lng: 3.06 };
const ANTWERP = { lat: 51.22, lng: 4.4 };

function emitMapEvent(eventName: string, event?: unknown) {
  fireEvent(screen.UNSAFE_getByType(MapView), eventName, event);
}

function renderReadyMap(onPress = jest.fn()) {
  render(<PhoneMapView focusPoints={[LILLE]} markers={[]} onPress={onPress} />);
  emitMapEvent('mapReady');
  mockFitToCoordinates.mockClear();
}

test('the map frames new focus points', () => {
  renderReadyMap();

  screen.rerender(<PhoneMapView focusPoints={[LILLE, ANTWERP]} markers={[]} />);

  expect(mockFitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: expect.closeTo(50.625, 4), longitude: expect.closeTo(3.055, 4) },
    { latitude: expect.closeTo(51.225, 4), longitude: expect.closeTo(4.405, 4) },
  ]);
});

test('the map stops framing once the user has panned it', () => {
  renderReadyMap();
  emitMapEvent('panDrag');

  screen.rerender(<PhoneMapView focusPoints={[LILLE, ANTWERP]} markers={[]} />);

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test('a press reports its coordinates', () => {
  const onPress = jest.fn();
  renderReadyMap(onPress);

  emitMapEvent('press', { nativeEvent: { coordinate: { latitude: 51.22, longitude: 4.4 } } });

  expect(onPress).toHaveBeenCalledWith(ANTWERP);
});

test('a marker’s root view is never flattened', () => {
  const marker = { id: 'pickup', coordinates: LILLE, accessibilityLabel: 'Pickup', content: <></> };

  render(<PhoneMapView focusPoints={[]} markers={[marker]} />);

  expect(screen.toJSON()).toMatchObject({ children: [{ props: { collapsable: false } }] });
});

test('the installed library removes old markers on Android', () => {
  expect(version.localeCompare('1.29.11', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});
