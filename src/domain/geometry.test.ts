import { findPlaceAt, isUsableFix } from './geometry';
import { createPlace } from './places';

const METERS_PER_LATITUDE_DEGREE = 111_320;
const ORIGIN = { latitude: 0, longitude: 0 };

function createPlaceNorthOfOrigin(id, distanceM, fields = {}) {
  const latitude = distanceM / METERS_PER_LATITUDE_DEGREE;
  return createPlace({ id, name: id, latitude, longitude: 0, radiusM: 150, ...fields });
}

test('a place is detected inside its radius', () => {
  expect(findPlaceAt([createPlaceNorthOfOrigin('home', 148)], ORIGIN).id).toBe('home');
});

test('a place is not detected outside its radius', () => {
  expect(findPlaceAt([createPlaceNorthOfOrigin('home', 152)], ORIGIN)).toBeNull();
});

test('the nearest center wins among the places that contain the fix', () => {
  const places = [
    createPlaceNorthOfOrigin('campus', 900, { radiusM: 2000 }),
    createPlaceNorthOfOrigin('library', 400, { radiusM: 500, sortOrder: 1 }),
    createPlaceNorthOfOrigin('cafe', 200, { radiusM: 100, sortOrder: 2 }),
  ];

  expect(findPlaceAt(places, ORIGIN).id).toBe('library');
});

test('the lower sortOrder wins between equally near places', () => {
  const places = [
    createPlaceNorthOfOrigin('work', 50, { sortOrder: 2 }),
    createPlaceNorthOfOrigin('home', 50, { sortOrder: 1 }),
  ];

  expect(findPlaceAt(places, ORIGIN).id).toBe('home');
});

test('a place with no pin is never detected', () => {
  expect(findPlaceAt([createPlace({ id: 'home', name: 'Home' })], ORIGIN)).toBeNull();
});

test('a radius reaches across the antimeridian', () => {
  const place = createPlaceNorthOfOrigin('home', 0, { longitude: 179.9995 });

  expect(findPlaceAt([place], { latitude: 0, longitude: -179.9995 })).toBe(place);
});

test.each([
  [500, true],
  [501, false],
  [null, true],
])('isUsableFix with accuracyM %s is %s', (accuracyM, expectedResult) => {
  expect(isUsableFix({ ...ORIGIN, accuracyM })).toBe(expectedResult);
});
