import { formatDegrees, parseDegrees, splitCoordinatePair } from './coordinateText';

test.each([
  ['52.52', 'latitude', 52.52],
  [' 52,52 ', 'latitude', 52.52],
  ['0', 'latitude', 0],
  ['-33.87', 'latitude', -33.87],
  ['−33.87', 'latitude', -33.87],
  ['33.87° S', 'latitude', -33.87],
  ['52.52n', 'latitude', 52.52],
  ['52°30′', 'latitude', 52.5],
  [`13°07'30.0"W`, 'longitude', -13.125],
  ['74.006° W', 'longitude', -74.006],
])('%p as a %s is %d', (text, axis, expectedDegrees) => {
  expect(parseDegrees(text, axis)).toBe(expectedDegrees);
});

test.each(['', '-', 'north', '52.5.2', '1e1', '0x10', '52°75′', '13.4° E'])(
  '%p is not a latitude',
  (text) => {
    expect(parseDegrees(text, 'latitude')).toBeNull();
  },
);

test.each([
  ['52.52, 13.405', '52.52', '13.405'],
  [`52°31'12.0"N 13°24'18.0"E`, `52°31'12.0"N`, `13°24'18.0"E`],
  ['52.52,13.405', '52.52', '13.405'],
  ['52.52 13.405\n', '52.52', '13.405'],
  ['52,52, 13,405', '52,52', '13,405'],
  ['52,52; 13,405', '52,52', '13,405'],
  ['(-33.87, -70.65)', '-33.87', '-70.65'],
  ['40.71280° N, 74.00600° W', '40.71280° N', '74.00600° W'],
])('the pair %j splits into %p and %p', (text, latitude, longitude) => {
  expect(splitCoordinatePair(text)).toEqual({ latitude, longitude });
});

test.each(['52,52', '52.52', '52.52° N', '52.52, ', '52.52, 13.405, 17'])(
  '%p is not a pair',
  (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  },
);

test.each([
  [52.520006599999995, '52.520007'],
  [-0.0000001, '0'],
  [null, ''],
])('%p degrees are shown as %p', (degrees, expectedText) => {
  expect(formatDegrees(degrees)).toBe(expectedText);
});
