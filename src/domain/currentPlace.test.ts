import {
  LABEL_CONTEXT,
  LOCAL_NOW,
  parseLocalTime,
  PLACES,
  TIME_ZONES,
} from '../../test/createTaskFixture';
import {
  formatOverride,
  formatPlaceName,
  getOverrideEnd,
  getOverrideExpiry,
  resolveCurrentPlace,
} from './currentPlace';

/** A manual override at Work, with Home as the detected place. */
function resolvePlace(contextFields, isLocationEnabled = true) {
  const contextState = {
    mode: 'manual',
    manualPlaceId: 'work',
    manualUntil: null,
    lastAutoPlaceId: 'home',
    lastFixAt: null,
    ...contextFields,
  };
  return resolveCurrentPlace(contextState, PLACES, isLocationEnabled, Date.parse(LOCAL_NOW));
}

function formatContext({ place, mode }) {
  return `${formatPlaceName(place)} · ${mode}`;
}

test.each([
  ['an indefinite override', 'Work · manual', {}],
  ['an override of a deleted place', 'Elsewhere · manual', { manualPlaceId: 'gym' }],
  ['automatic mode', 'Home · auto', { mode: 'auto' }],
  [
    'automatic mode outside every place',
    'Elsewhere · auto',
    { mode: 'auto', lastAutoPlaceId: null },
  ],
])('%s is "%s"', (_name, expectedLabel, contextFields) => {
  expect(formatContext(resolvePlace(contextFields))).toBe(expectedLabel);
});

test.each([
  ['2027-03-11T10:40:00.001', true, 'Work · manual'],
  [LOCAL_NOW, true, 'Home · auto'],
  [LOCAL_NOW, false, 'Elsewhere · manual'],
])(
  'at 10:40 an override until %s with locationEnabled %s is "%s"',
  (until, isLocationEnabled, expectedLabel) => {
    const currentPlace = resolvePlace({ manualUntil: parseLocalTime(until) }, isLocationEnabled);

    expect(formatContext(currentPlace)).toBe(expectedLabel);
  },
);

test.each(TIME_ZONES)('"until tonight" ends at the next local midnight in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(getOverrideEnd('tonight', Date.parse('2027-03-14T00:30'))).toBe(
    parseLocalTime('2027-03-15T00:00'),
  );
});

test('"1 hour" lasts 60 minutes across a daylight-saving change', () => {
  expect(getOverrideEnd('hour', Date.parse('2027-03-28T01:30'))).toBe(
    parseLocalTime('2027-03-28T03:30'),
  );
});

test.each(['hour', 'tonight', 'indefinite'])('the expiry "%s" is recognized later', (expiry) => {
  const manualUntil = getOverrideEnd(expiry, Date.parse(LOCAL_NOW));

  expect(getOverrideExpiry(manualUntil, Date.parse('2027-03-11T11:00'))).toBe(expiry);
});

test.each([
  ['2027-03-11T15:30', 'Work until 15:30'],
  ['2027-03-12T00:00', 'Work until midnight'],
])('an override until %s reads "%s"', (until, expectedLabel) => {
  const currentPlace = resolvePlace({ manualUntil: parseLocalTime(until) });

  expect(formatOverride(currentPlace, LABEL_CONTEXT)).toBe(expectedLabel);
});
