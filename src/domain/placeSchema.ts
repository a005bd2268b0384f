import { boolean, number, object, string } from 'yup';
import type { ObjectSchema, TestConfig } from 'yup';
import { formatDegrees, parseDegrees } from './coordinateText';
import type { Axis } from './coordinateText';
import { createMaxLengthTest } from './createMaxLengthTest';
import { ELSEWHERE_NAME } from './currentPlace';
import { MAX_PLACE_NAME_LENGTH, MAX_RADIUS_M, MIN_RADIUS_M } from './limits';
import { toPlaceNameKey } from './places';
import { capitalize, toSingleLine } from './text';
import { PLACE_ICONS } from './types';
import type { Coordinate, Place } from './types';

export type PlaceFormValues = Pick<Place, 'name' | 'icon' | 'radiusM' | 'arrivalAlert'> &
  Record<Axis, string> & { kind: 'physical' | 'online' };

export const MAX_DEGREES: Record<Axis, number> = { latitude: 90, longitude: 180 };

const EXAMPLE_DEGREES: Record<Axis, string> = { latitude: '52.52', longitude: '13.405' };

/** Both fields may be empty, which is a place with no pin. */
function findDegreesError(axis: Axis, values: Record<Axis, string>): string | null {
  if (values.latitude.trim() === '' && values.longitude.trim() === '') return null;
  if (values[axis].trim() === '') return `Enter the ${axis} too`;
  const degrees = parseDegrees(values[axis], axis);
  const limit = MAX_DEGREES[axis];
  if (degrees === null) return `${capitalize(axis)} must be a number like ${EXAMPLE_DEGREES[axis]}`;
  if (Math.abs(degrees) > limit)
    return `${capitalize(axis)} must be between -${limit} and ${limit}`;
  return null;
}

function createDegreesTest(axis: Axis): TestConfig<string | undefined> {
  return {
    name: 'degrees',
    test: (_text, { parent, createError }) => {
      const message = parent.kind === 'physical' ? findDegreesError(axis, parent) : null;
      return message === null || createError({ message });
    },
  };
}

export function createPlaceSchema(otherPlaces: readonly Place[]): ObjectSchema<PlaceFormValues> {
  return object({
    name: string()
      .transform(toSingleLine)
      .required('Give the place a name')
      .test(createMaxLengthTest(MAX_PLACE_NAME_LENGTH))
      .test(
        'reserved',
        `${ELSEWHERE_NAME} means none of your places; pick another name`,
        (name) => toPlaceNameKey(name) !== toPlaceNameKey(ELSEWHERE_NAME),
      )
      .test('unique', (name, { createError }) => {
        const duplicate = otherPlaces.find(
          (place) => toPlaceNameKey(place.name) === toPlaceNameKey(name),
        );
        // A message function keeps yup from reading "${...}" in the name as a placeholder.
        return (
          !duplicate ||
          createError({ message: () => `You already have a place named ${duplicate.name}` })
        );
      }),
    icon: string().oneOf(PLACE_ICONS).required(),
    kind: string()
      .oneOf(['physical', 'online'] as const)
      .required(),
    latitude: string().defined().test(createDegreesTest('latitude')),
    longitude: string().defined().test(createDegreesTest('longitude')),
    radiusM: number().integer().min(MIN_RADIUS_M).max(MAX_RADIUS_M).required(),
    arrivalAlert: boolean().required(),
  });
}

/** The pin that the two fields hold, or null while they are empty or invalid. */
export function parsePin(values: Record<Axis, string>): Coordinate | null {
  const latitude = parseDegrees(values.latitude, 'latitude');
  const longitude = parseDegrees(values.longitude, 'longitude');
  const hasError = findDegreesError('latitude', values) ?? findDegreesError('longitude', values);
  return latitude === null || longitude === null || hasError ? null : { latitude, longitude };
}

export function toPlaceFormValues(place: Place): PlaceFormValues {
  return {
    name: place.name,
    icon: place.icon,
    kind: place.kind === 'online' ? 'online' : 'physical',
    latitude: formatDegrees(place.latitude),
    longitude: formatDegrees(place.longitude),
    radiusM: place.radiusM,
    arrivalAlert: place.arrivalAlert,
  };
}

/** Only a physical place keeps a pin, and only a pinned one keeps its alert. */
export function applyPlaceFormValues(place: Place, values: PlaceFormValues): Place {
  const pin = values.kind === 'physical' ? parsePin(values) : null;
  return {
    ...place,
    ...values,
    latitude: pin?.latitude ?? null,
    longitude: pin?.longitude ?? null,
    arrivalAlert: pin !== null && values.arrivalAlert,
  };
}
