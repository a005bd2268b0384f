import { getAlertPlaces } from '../arrivalAlerts';
import { isPinned } from '../geometry';
import {
  MAX_MONITORED_REGIONS,
  MAX_PLACE_NAME_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
} from '../limits';
import { toPlaceNameKey } from '../places';
import { MAX_DEGREES } from '../placeSchema';
import { PLACE_ICONS } from '../types';
import type { Place } from '../types';
import {
  BOOLEAN,
  createEnumType,
  createIntegerType,
  createNullableType,
  createNumberType,
  createTextType,
  ID,
} from './fieldTypes';
import { createUniquenessCheck } from './RecordReader';
import type { RecordReader } from './RecordReader';

const NAME = createTextType(MAX_PLACE_NAME_LENGTH);
const KIND = createEnumType(['physical', 'online', 'anywhere']);
const ICON = createEnumType(PLACE_ICONS);
const LATITUDE = createNullableType(createNumberType(-MAX_DEGREES.latitude, MAX_DEGREES.latitude));
const LONGITUDE = createNullableType(
  createNumberType(-MAX_DEGREES.longitude, MAX_DEGREES.longitude),
);
const RADIUS = createIntegerType(MIN_RADIUS_M, MAX_RADIUS_M);
const SORT_ORDER = createIntegerType(0);

function readPlace(reader: RecordReader): Place {
  return {
    id: reader.readField('id', ID),
    name: reader.readField('name', NAME),
    kind: reader.readField('kind', KIND),
    icon: reader.readField('icon', ICON),
    latitude: reader.readField('latitude', LATITUDE),
    longitude: reader.readField('longitude', LONGITUDE),
    radiusM: reader.readField('radiusM', RADIUS),
    arrivalAlert: reader.readField('arrivalAlert', BOOLEAN),
    sortOrder: reader.readField('sortOrder', SORT_ORDER),
  };
}

function findPlaceProblem(place: Place): string | null {
  if (place.name.trim() === '') return 'has an empty name';
  if ((place.latitude === null) !== (place.longitude === null)) {
    return 'must have both “latitude” and “longitude”, or neither';
  }
  if (place.kind !== 'physical' && place.latitude !== null) {
    return 'has a pin but is not a physical place';
  }
  if (place.arrivalAlert && !isPinned(place)) return 'has an arrival alert but no pin';
  return null;
}

export function readPlaces(file: RecordReader): Place[] {
  const checkUniqueId = createUniquenessCheck('id');
  const checkUniqueName = createUniquenessCheck('name');
  const places = file.readRecords('places', 'place').map((reader) => {
    const place = readPlace(reader);
    const problem = findPlaceProblem(place);
    if (problem !== null) throw reader.createError(problem);
    checkUniqueId(place.id, reader);
    checkUniqueName(toPlaceNameKey(place.name), reader);
    return place;
  });

  const anywhereCount = places.filter((place) => place.kind === 'anywhere').length;
  if (anywhereCount !== 1) {
    throw file.createError(`has ${anywhereCount} Anywhere places, and must have exactly one`);
  }
  const alertCount = getAlertPlaces(places).length;
  if (alertCount > MAX_MONITORED_REGIONS) {
    throw file.createError(
      `has ${alertCount} places with an arrival alert, and the limit is ${MAX_MONITORED_REGIONS}`,
    );
  }
  return places;
}
