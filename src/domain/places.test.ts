import { createPlace, formatDeletionEffect, upsertPlace } from './places';

const HOME = createPlace({ id: 'home', name: 'Home' });
const GYM = createPlace({ id: 'gym', name: 'Gym' });
const ANYWHERE = createPlace({ id: 'anywhere', name: 'Anywhere', kind: 'anywhere' });

test('a new place has a radius of 150 m, no pin and no alert', () => {
  expect(HOME).toMatchObject({ radiusM: 150, latitude: null, arrivalAlert: false });
});

test('a new place goes after the last physical place', () => {
  expect(upsertPlace([HOME, ANYWHERE], GYM)).toEqual([HOME, GYM, ANYWHERE]);
});

test('the first physical place goes first', () => {
  expect(upsertPlace([ANYWHERE], GYM)).toEqual([GYM, ANYWHERE]);
});

test('an edited place keeps its index', () => {
  const renamedHome = { ...HOME, name: 'Flat' };

  expect(upsertPlace([HOME, GYM], renamedHome)).toEqual([renamedHome, GYM]);
});

test('the deletion effect counts open and done tasks, and mentions Inbox', () => {
  const tasks = [{ status: 'open' }, { status: 'open' }, { status: 'done' }];

  expect(formatDeletionEffect(tasks)).toMatch(/3 tasks \(1 done\) will move to Anywhere.*Inbox/);
});

test('the deletion effect of an empty place mentions no move', () => {
  expect(formatDeletionEffect([])).toBe('It has no tasks.');
});
