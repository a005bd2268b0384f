import * as fc from 'fast-check';
import { toInstant } from '../../src/domain/dates';
import * as limits from '../../src/domain/limits';
import { createPlace, toPlaceNameKey } from '../../src/domain/places';
import { createTask } from '../../src/domain/tasks';
import { countCharacters } from '../../src/domain/text';
import { PLACE_ICONS } from '../../src/domain/types';

const ANYWHERE = createPlace({ id: 'anywhere', name: 'Anywhere', kind: 'anywhere' });

// An emoji, Arabic, Hebrew, a direction override, a combining mark, JSON's escapes, a lone surrogate.
const CHARACTERS = ['🌱', 'ق', 'ש', '\u202E', '\u0301', '"', '\\', '\u0000', '\uD83D'];

function createTextArbitrary(maxLength) {
  return fc
    .oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: fc.constantFrom(...CHARACTERS, '\n', '\u2028', '\uFEFF') }),
      fc.constantFrom(...CHARACTERS).map((character) => character.repeat(maxLength)),
    )
    .filter((text) => text.trim() !== '' && countCharacters(text) <= maxLength);
}

// JSON has no negative zero, in storage or in a backup.
function createDegreesArbitrary(limit) {
  return fc.double({ min: -limit, max: limit, noNaN: true }).map((degrees) => degrees || 0);
}

const timeMs = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const instant = timeMs.map(toInstant);
const dateValue = fc.oneof(
  instant,
  instant.map((value) => value.slice(0, 10)),
);

const pin = fc.record({
  latitude: createDegreesArbitrary(90),
  longitude: createDegreesArbitrary(180),
  arrivalAlert: fc.boolean(),
});

const place = fc
  .tuple(
    fc.record({
      id: fc.uuid(),
      name: createTextArbitrary(limits.MAX_PLACE_NAME_LENGTH),
      icon: fc.constantFrom(...PLACE_ICONS),
      radiusM: fc.integer({ min: limits.MIN_RADIUS_M, max: limits.MAX_RADIUS_M }),
    }),
    fc.oneof(pin, fc.constantFrom({ kind: 'physical' }, { kind: 'online' })),
  )
  .map(([fields, location]) => createPlace({ ...fields, ...location }));

const places = fc
  .uniqueArray(place, { selector: ({ name }) => toPlaceNameKey(name) })
  .map((items) => [...items, ANYWHERE].map((item, sortOrder) => ({ ...item, sortOrder })));

const block = fc.record({
  scheduledStart: instant,
  scheduledMinutes: fc.integer({ min: limits.MIN_BLOCK_MINUTES, max: limits.MAX_BLOCK_MINUTES }),
});

function createTaskArbitrary(placeIds) {
  const fields = fc.record({
    title: createTextArbitrary(limits.MAX_TITLE_LENGTH),
    notes: fc.option(createTextArbitrary(limits.MAX_NOTES_LENGTH), { nil: '' }),
    startAt: fc.option(dateValue),
    dueAt: fc.option(dateValue),
    placeId: fc.constantFrom(...placeIds),
    sourceReminderId: fc.option(fc.uuid()),
  });
  const completion = fc.record({ status: fc.constant('done'), completedAt: instant });
  return fc
    .tuple(fc.uuid(), timeMs, fields, fc.option(block), fc.option(completion, { freq: 2 }))
    .map(([id, nowMs, ...parts]) => createTask(id, Object.assign({}, ...parts), nowMs));
}

const settings = fc
  .record({
    onboardingDone: fc.constant(true),
    presetId: fc.constantFrom('work', 'study', 'daily', 'none'),
    locationEnabled: fc.boolean(),
    alertsEnabled: fc.boolean(),
    calendarEnabled: fc.boolean(),
    remindersEnabled: fc.boolean(),
    calendarIds: fc.subarray(['personal']),
    theme: fc.constantFrom('system', 'light', 'dark'),
    mapEnabled: fc.boolean(),
  })
  .filter(({ alertsEnabled, locationEnabled }) => locationEnabled || !alertsEnabled);

/** Data that the app can store. The context and the alert log may name a deleted place. */
export const appDataArbitrary = places.chain((items) => {
  const placeIds = items.map(({ id }) => id);
  const anyPlaceId = fc.constantFrom(...placeIds, 'deleted');
  return fc.record({
    places: fc.constant(items),
    tasks: fc.uniqueArray(createTaskArbitrary(placeIds), { selector: ({ id }) => id }),
    settings,
    contextState: fc.record({
      mode: fc.constantFrom('auto', 'manual'),
      manualPlaceId: fc.option(anyPlaceId),
      manualUntil: fc.option(instant),
      lastAutoPlaceId: fc.option(anyPlaceId),
      lastFixAt: fc.option(instant),
    }),
    alertLog: fc.array(fc.record({ id: fc.uuid(), placeId: anyPlaceId, firedAt: instant })),
  });
});
