import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import '../../../test/mocks/expoModules';
import { getNativeViews } from './getNativeViews';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const PIN = { latitude: 52.52, longitude: 13.405 };
const TAP = { latitude: 52.5212345678, longitude: 13.4061234567 };

let onMovePin;

function createMap(props) {
  const { PinMap } = getNativeViews();
  const defaultProps = { pin: PIN, radiusM: 150, color: '#0072B1', isDark: false, onMovePin };
  return <PinMap {...defaultProps} {...props} />;
}

function getNativeMap() {
  return screen.getByTestId(`${Platform.OS}-map`);
}

function setOsVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  onMovePin = jest.fn();
  setOsVersion('17.0');
  Constants.expoConfig.extra = { hasGoogleMapsApiKey: true };
});

test('the map shows the pin and its radius', () => {
  render(createMap());
  expect(getNativeMap().props).toMatchObject({
    cameraPosition: { coordinates: PIN },
    markers: [{ coordinates: PIN }],
    circles: [{ center: PIN, radius: 150, lineColor: '#0072B1' }],
  });
});

test('with no pin the map shows the world', () => {
  render(createMap({ pin: null }));
  expect(getNativeMap().props).toMatchObject({
    cameraPosition: { zoom: 2 },
    markers: [],
    circles: [],
  });
});

test('the map follows the dark theme', () => {
  render(createMap({ isDark: true }));
  expect(getNativeMap().props.colorScheme).toBe('DARK');
});

test('a tap moves the pin', () => {
  render(createMap());
  fireEvent(getNativeMap(), 'mapClick', { coordinates: TAP });
  expect(onMovePin).toHaveBeenCalledWith(TAP);
});

test('the camera stays when a tap comes back as a rounded pin', () => {
  render(createMap());
  fireEvent(getNativeMap(), 'mapClick', { coordinates: TAP });
  screen.rerender(createMap({ pin: { latitude: 52.52123, longitude: 13.40612 } }));
  expect(getNativeMap().props.cameraPosition.coordinates).toEqual(PIN);
});

test('the camera follows a pin that was typed or located', () => {
  const typedPin = { latitude: 48.137, longitude: 11.575 };
  render(createMap());
  screen.rerender(createMap({ pin: typedPin }));
  expect(getNativeMap().props.cameraPosition.coordinates).toEqual(typedPin);
});

test('doubling the radius zooms out one level', () => {
  render(createMap());
  const { zoom } = getNativeMap().props.cameraPosition;
  screen.rerender(createMap({ radiusM: 300 }));
  expect(getNativeMap().props.cameraPosition.zoom).toBeCloseTo(zoom - 1);
});

if (Platform.OS === 'ios') {
  test('there is no map before iOS 17', () => {
    setOsVersion('16.7.2');
    expect(getNativeViews().PinMap).toBeNull();
  });
} else {
  test('there is no map without a Google Maps key', () => {
    Constants.expoConfig.extra = { hasGoogleMapsApiKey: false };
    expect(getNativeViews().PinMap).toBeNull();
  });

  test.each([
    ['inside the circle', 'onCircleClick', { center: PIN, clickCoordinates: TAP }],
    ['on a point of interest', 'onPOIClick', { name: 'Museum', coordinates: TAP }],
  ])('a tap %s moves the pin', (_name, eventName, event) => {
    render(createMap());
    fireEvent(getNativeMap(), eventName, event);
    expect(onMovePin).toHaveBeenCalledWith(TAP);
  });

  test('a circle tap with no coordinates is ignored', () => {
    render(createMap());
    fireEvent(getNativeMap(), 'circleClick', { center: PIN, clickCoordinates: null });
    expect(onMovePin).not.toHaveBeenCalled();
  });
}
