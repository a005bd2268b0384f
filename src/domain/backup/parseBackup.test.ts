import { BACKUP_TEXT, editBackup, getFixtureData } from '../../../test/storage/backupFixture';
import { serializeBackup } from './backupFormat';
import { parseBackup } from './parseBackup';

function reverseKeys(_key, value) {
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function parseWithFirstTask(changes) {
  return parseBackup(editBackup((file) => Object.assign(file.tasks[0], changes))).data.tasks[0];
}

function addAlertPlaces(file, placeCount) {
  for (let index = 0; index < placeCount; index += 1) {
    file.places.push({ ...file.places[1], id: `office-${index}`, name: `Office ${index}` });
  }
}

test('the app writes the format of the fixture', () => {
  expect(JSON.parse(serializeBackup(parseBackup(BACKUP_TEXT)))).toEqual(JSON.parse(BACKUP_TEXT));
});

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(JSON.parse(BACKUP_TEXT, reverseKeys))],
  ['tab indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
  ['unknown fields', BACKUP_TEXT.replaceAll('{\n', '{ "color": "red",\n')],
])('a file with %s holds the same data', (_name, text) => {
  expect(parseBackup(text).data).toEqual(getFixtureData());
});

test.each([
  '2027-02-28T23:30:00Z',
  '2027-02-28 23:30:00.000Z',
  '2027-02-28T23:30:00.000000+00:00',
  '2027-03-01T00:30+01:00',
  '2027-02-28T18:30:00-0500',
])('the instant %s becomes a UTC ISO string', (createdAt) => {
  expect(parseWithFirstTask({ createdAt }).createdAt).toBe('2027-02-28T23:30:00.000Z');
});

test('a title of 200 emoji is within the limit', () => {
  const title = '🌱'.repeat(200);

  expect(parseWithFirstTask({ title }).title).toBe(title);
});

test('a start after an all-day due is accepted', () => {
  const dates = { startAt: '2027-05-11T06:00:00.000Z', dueAt: '2027-05-10', dueAllDay: true };

  expect(parseWithFirstTask(dates)).toMatchObject(dates);
});

test('29 February of a leap year is accepted', () => {
  expect(parseWithFirstTask({ dueAt: '2028-02-29', dueAllDay: true }).dueAt).toBe('2028-02-29');
});

test('20 arrival alerts are accepted', () => {
  const { places } = parseBackup(editBackup((file) => addAlertPlaces(file, 19))).data;

  expect(places.filter((place) => place.arrivalAlert)).toHaveLength(20);
});

test('an error names the record, the field, the value and the rule', () => {
  expect(() => parseWithFirstTask({ dueAt: '2027-02-30' })).toThrow(
    'This backup is damaged: task 1 (“Water the plants 🌱”) has “2027-02-30” as its “dueAt”, which must be a real date like 2027-03-11 or 2027-03-11T09:00:00Z. Nothing was changed.',
  );
});

test.each([
  ['an empty file', ' \n', 'This file is empty'],
  ['a truncated file', BACKUP_TEXT.slice(0, 900), 'incomplete or damaged'],
  ['a file that is not JSON', 'title,due\nMilk,today', "isn't a Hereabouts backup"],
  ["another app's JSON", '{ "version": 1, "tasks": [] }', "isn't a Hereabouts backup"],
  ['JSON that is not an object', 'null', "isn't a Hereabouts backup"],
  ['a newer version', '{ "format": "hereabouts-backup", "version": 2 }', 'a newer version'],
])('%s is refused', (_name, text, expectedMessage) => {
  expect(() => parseBackup(text)).toThrow(expectedMessage);
});

test.each([
  ['no task list', (file) => delete file.tasks, 'the file has no “tasks”'],
  ['a version in quotes', (file) => (file.version = '1'), 'has “1” as its “version”'],
  ['a null task', (file) => file.tasks.push(null), 'task 5 must be a group of fields'],
  ['an unknown theme', (file) => (file.settings.theme = 'sepia'), 'one of system, light, dark'],
  ['no Anywhere', (file) => file.places.pop(), 'has 0 Anywhere places'],
  ['a second Anywhere', (file) => (file.places[3].kind = 'anywhere'), 'has 2 Anywhere places'],
  ['21 arrival alerts', (file) => addAlertPlaces(file, 20), 'has 21 places with an arrival alert'],
])('a backup with %s is refused', (_name, editFile, expectedMessage) => {
  expect(() => parseBackup(editBackup(editFile))).toThrow(expectedMessage);
});

test.each([
  ['a duplicate id', { id: getFixtureData().tasks[1].id }, 'has the same id as task 1'],
  ['a missing place', { placeId: 'gym' }, 'names the place “gym”, which is missing'],
  ['a missing field', { notes: undefined }, 'has no “notes”'],
  ['a blank title', { title: ' ' }, 'task 1 has an empty title'],
  ['a 201-character title', { title: 'a'.repeat(201) }, 'at most 200 characters'],
  ['5,001 characters of notes', { notes: 'a'.repeat(5001) }, 'at most 5,000 characters'],
  ['an instant with no offset', { createdAt: '2027-03-11T09:00:00' }, 'as its “createdAt”'],
  ['an instant on 31 April', { createdAt: '2027-04-31T09:00:00Z' }, 'as its “createdAt”'],
  ['an instant at hour 25', { createdAt: '2027-04-01T25:00:00Z' }, 'as its “createdAt”'],
  ['a date in another notation', { dueAt: '11/03/2027' }, 'as its “dueAt”'],
  ['an all-day flag with no start', { startAllDay: true }, "“startAllDay” that doesn't match"],
  ['an all-day due with no flag', { dueAt: '2027-03-11' }, "“dueAllDay” that doesn't match"],
  ['block minutes with no start', { scheduledMinutes: 30 }, 'both “scheduledStart” and'],
  ['a 4-minute block', { scheduledMinutes: 4 }, 'a whole number from 5 to 720'],
  ['no completion time when done', { status: 'done' }, "“completedAt” that doesn't match"],
])('a task with %s is refused', (_name, changes, expectedMessage) => {
  expect(() => parseWithFirstTask(changes)).toThrow(expectedMessage);
});

test.each([
  ['a duplicate id', { id: 'home' }, 'place 2 (“Work”) has the same id as place 1 (“Home”)'],
  ['a duplicate name in another case', { name: ' HOME' }, 'has the same name as place 1'],
  ['a blank name', { name: '' }, 'place 2 has an empty name'],
  ['half a pin', { longitude: null }, 'both “latitude” and “longitude”'],
  ['a latitude of 91', { latitude: 91 }, 'a number from -90 to 90'],
  ['a pin while online', { kind: 'online' }, 'is not a physical place'],
  ['an alert and no pin', { latitude: null, longitude: null }, 'an arrival alert but no pin'],
  ['a radius of 99 m', { radiusM: 99 }, 'a whole number from 100 to 2,000'],
])('a place with %s is refused', (_name, changes, expectedMessage) => {
  const text = editBackup((file) => Object.assign(file.places[1], changes));

  expect(() => parseBackup(text)).toThrow(expectedMessage);
});
