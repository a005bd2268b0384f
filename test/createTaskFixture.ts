import { toInstant } from '../src/domain/dates';
import { createPresetPlaces } from '../src/domain/presets';
import { createTaskContext } from '../src/domain/taskRules';
import { createTask } from '../src/domain/tasks';

/** Thursday 11 March 2027, 10:40 in the current time zone. */
export const LOCAL_NOW = '2027-03-11T10:40';

/** Home, Work, Online and Anywhere, whose ids are their names in lower case. */
export const PLACES = createPresetPlaces('work');

export const LABEL_CONTEXT = { today: '2027-03-11', uses24HourClock: true };

/** Zones on both sides of UTC, with a 45-minute offset, and with a skipped midnight (Santiago). */
export const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

/** The stored form of `localTime`, such as "2027-03-11T09:00", in the current time zone. */
export function parseLocalTime(localTime) {
  return toInstant(Date.parse(localTime));
}

/** An open task at Home. Timed dates in `fields` are local times. */
export function createTaskFixture({ id = 'task', ...fields } = {}) {
  for (const field of ['startAt', 'dueAt', 'scheduledStart']) {
    if (fields[field]?.includes('T')) fields[field] = parseLocalTime(fields[field]);
  }
  const scheduledMinutes = fields.scheduledStart ? 60 : null;
  const defaults = { title: id, placeId: 'home', scheduledMinutes };
  return createTask(id, { ...defaults, ...fields }, Date.parse(LOCAL_NOW));
}

/** At Home and online, at `LOCAL_NOW`. */
export function createContextFixture({ placeId = 'home', isOnline = true, now = LOCAL_NOW } = {}) {
  return createTaskContext(PLACES, placeId, isOnline, Date.parse(now));
}

export function getPlaceFixture(placeId) {
  return PLACES.find((place) => place.id === placeId);
}
