import * as fc from 'fast-check';
import {
  createContextFixture,
  createTaskFixture,
  parseLocalTime,
  PLACES,
} from '../../test/createTaskFixture';
import { buildNowSections, findNextTask } from './nowSections';
import { compareByDue, parseTask } from './taskRules';

function buildSections(taskFields, context = createContextFixture()) {
  const tasks = taskFields.map((fields) => parseTask(createTaskFixture(fields)));
  return buildNowSections(tasks.sort(compareByDue), PLACES, context);
}

function getIds(parsedTasks) {
  return parsedTasks.map(({ task }) => task.id);
}

describe('Waiting', () => {
  const offlineElsewhere = { placeId: null, isOnline: false };
  const taskFields = [
    { id: 'starts-second', startAt: '2027-03-13', dueAt: '2027-03-13' },
    { id: 'starts-first', startAt: '2027-03-12', dueAt: '2027-03-20' },
    { id: 'online', placeId: 'online', dueAt: '2027-03-11' },
    { id: 'work', placeId: 'work' },
    { id: 'home' },
    { id: 'overdue-second', dueAt: '2027-03-10' },
    { id: 'overdue-first', placeId: 'work', dueAt: '2027-03-01' },
  ];

  test('lists overdue tasks, then tasks by the order of their places, then by start', () => {
    const { waiting } = buildSections(taskFields, createContextFixture(offlineElsewhere));

    expect(getIds(waiting)).toEqual([
      'overdue-first',
      'overdue-second',
      'home',
      'work',
      'online',
      'starts-first',
      'starts-second',
    ]);
  });

  test('is summed up by place, later starts and overdue tasks', () => {
    const { waitingSummary } = buildSections(taskFields, createContextFixture(offlineElsewhere));

    expect(waitingSummary).toMatchObject({
      placeCounts: [
        { place: { id: 'home' }, taskCount: 2 },
        { place: { id: 'work' }, taskCount: 2 },
        { place: { id: 'online' }, taskCount: 1 },
      ],
      startsLaterCount: 2,
      overdueCount: 2,
    });
  });
});

test('Scheduled is sorted by block start and not by due', () => {
  const { scheduled } = buildSections([
    { id: 'evening', scheduledStart: '2027-03-11T18:00', dueAt: '2027-03-11' },
    { id: 'noon', scheduledStart: '2027-03-11T12:00' },
  ]);

  expect(getIds(scheduled)).toEqual(['noon', 'evening']);
});

test('every open task is listed once or counted as planning', () => {
  const times = [null, '2027-03-10T09:00', '2027-03-11T14:00', '2027-03-12T09:00'];
  const dateArbitrary = fc.constantFrom(...times, '2027-03-11');
  const placeIdArbitrary = fc.constantFrom(...PLACES.map((place) => place.id));
  const taskArbitrary = fc.record({
    startAt: dateArbitrary,
    dueAt: dateArbitrary,
    scheduledStart: fc.constantFrom(...times),
    placeId: placeIdArbitrary,
  });
  const contextArbitrary = fc.record({ placeId: placeIdArbitrary, isOnline: fc.boolean() });

  fc.assert(
    fc.property(fc.array(taskArbitrary), contextArbitrary, (taskFields, contextFields) => {
      const sections = buildSections(taskFields, createContextFixture(contextFields));
      const listedTasks = [...sections.available, ...sections.scheduled, ...sections.waiting];
      expect(new Set(listedTasks).size).toBe(listedTasks.length);
      expect(listedTasks.length + sections.planningCount).toBe(taskFields.length);
    }),
    { seed: 1 },
  );
});

describe('findNextTask', () => {
  function findNext(taskFields) {
    return findNextTask(buildSections(taskFields), createContextFixture());
  }

  test('ignores tasks that need another place', () => {
    expect(findNext([{ placeId: 'work', startAt: '2027-03-11T11:00' }])).toBeNull();
  });

  test('prefers an earlier start to a later block', () => {
    const nextTask = findNext([
      { id: 'block', scheduledStart: '2027-03-11T14:00' },
      { id: 'start', startAt: '2027-03-11T12:00' },
    ]);

    expect(nextTask.task.id).toBe('start');
  });

  test('gives the block time of a task that starts on the day of its block', () => {
    const nextTask = findNext([{ startAt: '2027-03-12', scheduledStart: '2027-03-12T14:00' }]);

    expect(nextTask.availableAt).toBe(parseLocalTime('2027-03-12T14:00'));
  });

  test('gives the start of a task whose block is on a later day', () => {
    const nextTask = findNext([{ startAt: '2027-03-12', scheduledStart: '2027-03-13T14:00' }]);

    expect(nextTask.availableAt).toBe('2027-03-12');
  });
});
