import {
  createContextFixture,
  createTaskFixture,
  getPlaceFixture,
  LABEL_CONTEXT,
} from '../../test/createTaskFixture';
import { getTaskDetails } from './taskDetails';

function getDetails(fields, options = { view: 'reasons' }) {
  const task = createTaskFixture(fields);
  const place = getPlaceFixture(task.placeId);
  return getTaskDetails(task, place, createContextFixture(), LABEL_CONTEXT, options);
}

function getTexts(fields, options?) {
  return getDetails(fields, options).map(({ text }) => text);
}

test.each([
  ['2027-03-11T10:39', { kind: 'overdue', text: 'Overdue · today 10:39' }],
  ['2027-03-11', { kind: 'dueToday', text: 'Today' }],
  ['2027-03-12T17:00', { kind: 'due', text: 'Tomorrow 17:00' }],
])('a due of %s is %j', (dueAt, expectedDetail) => {
  expect(getDetails({ dueAt })).toContainEqual(expectedDetail);
});

test('a task that needs a place names it once', () => {
  expect(getTexts({ placeId: 'work' })).toEqual(['needs Work']);
});

test('a scheduled task shows its block and a countdown', () => {
  expect(getTexts({ scheduledStart: '2027-03-11T14:00' })).toEqual([
    '14:00–15:00',
    'in 3 h 20 min',
    'Home',
  ]);
});

test('a done task shows when it was done and is not overdue', () => {
  const fields = { status: 'done', dueAt: '2027-03-01', completedAt: '2027-03-10T12:00:00.000Z' };

  expect(getTexts(fields)).toEqual(['Done yesterday', 'Home']);
});

test('notes are marked unless they are blank', () => {
  expect(getTexts({ notes: 'Risotto' })).toContain('Has notes');
  expect(getTexts({ notes: ' \n' })).not.toContain('Has notes');
});

test('the dates view omits reasons and the day that the task is listed under', () => {
  const fields = { placeId: 'work', startAt: '2027-03-12T09:00', dueAt: '2027-03-13' };

  expect(getTexts(fields, { view: 'dates', day: '2027-03-12' })).toEqual([
    'Starts 09:00',
    'Due Sat',
    'Work',
  ]);
});

test.each([
  ['anywhere', ['Inbox']],
  ['home', ['Available', 'Home']],
])('the status view of an undated task at %s is %j', (placeId, expectedTexts) => {
  expect(getTexts({ placeId }, { view: 'status' })).toEqual(expectedTexts);
});
