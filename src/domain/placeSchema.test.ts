import { createPlace } from './places';
import { applyPlaceFormValues, createPlaceSchema, toPlaceFormValues } from './placeSchema';

const GYM = createPlace({ id: 'gym', name: 'Gym', latitude: 52.52, longitude: 13.405 });
const OTHER_PLACES = ['Caf\u00e9', '${path}'].map((name) => createPlace({ id: name, name }));

function getErrors(changes) {
  const values = { ...toPlaceFormValues(GYM), ...changes };
  try {
    createPlaceSchema(OTHER_PLACES).validateSync(values, { abortEarly: false });
    return [];
  } catch (error) {
    return error.errors;
  }
}

test.each([
  { name: '🏋'.repeat(40) },
  { name: ` ${'n'.repeat(40)} ` },
  { latitude: '', longitude: ' ' },
  { latitude: '-90', longitude: '180' },
  { radiusM: 100 },
  { radiusM: 2000 },
  { kind: 'online', latitude: 'north' },
])('%j is valid', (changes) => {
  expect(getErrors(changes)).toEqual([]);
});

test.each([
  [{ name: '  ' }, 'Give the place a name'],
  [{ name: 'n'.repeat(41) }, '40'],
  [{ name: ' CAF\u00c9 ' }, 'You already have a place named Café'],
  [{ name: 'Cafe\u0301' }, 'You already have a place named Café'],
  [{ name: '${path}' }, 'You already have a place named ${path}'],
  [{ latitude: '90.1' }, 'Latitude must be between -90 and 90'],
  [{ longitude: '-180.1' }, 'Longitude must be between -180 and 180'],
  [{ latitude: 'north' }, 'Latitude must be a number like 52.52'],
  [{ longitude: '' }, 'Enter the longitude too'],
  [{ radiusM: 99 }, '100'],
  [{ radiusM: 2001 }, '2000'],
  [{ kind: 'anywhere' }, 'kind'],
])('%j is refused with one message that has %p', (changes, expectedText) => {
  expect(getErrors(changes)).toEqual([expect.stringContaining(expectedText)]);
});

function applyChanges(changes) {
  return applyPlaceFormValues(GYM, { ...toPlaceFormValues(GYM), arrivalAlert: true, ...changes });
}

test('an unchanged form gives the same place', () => {
  expect(applyPlaceFormValues(GYM, toPlaceFormValues(GYM))).toEqual(GYM);
});

test('a pin at latitude and longitude 0 is a pin', () => {
  const place = applyChanges({ latitude: '0', longitude: '0' });

  expect(place).toMatchObject({ latitude: 0, longitude: 0, arrivalAlert: true });
});

test.each([{ kind: 'online' }, { latitude: '', longitude: '' }])(
  '%j leaves no pin and no alert',
  (changes) => {
    const expectedFields = { latitude: null, longitude: null, arrivalAlert: false };

    expect(applyChanges(changes)).toMatchObject(expectedFields);
  },
);
