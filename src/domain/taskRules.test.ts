import {
  createContextFixture,
  createTaskFixture,
  getPlaceFixture,
  LOCAL_NOW,
  PLACES,
  TIME_ZONES,
} from '../../test/createTaskFixture';
import {
  compareByDue,
  countTasksAvailableAt,
  findNextTransitionMs,
  getTaskBucket,
  isOverdue,
  parseTask,
} from './taskRules';

function createParsedTask(fields) {
  return parseTask(createTaskFixture(fields));
}

function getBucket(taskFields, contextFields?) {
  return getTaskBucket(createParsedTask(taskFields), createContextFixture(contextFields));
}

describe('getTaskBucket', () => {
  test.each([
    ['a done task with no dates', 'done', { status: 'done', placeId: 'anywhere' }],
    ['an undated task at Anywhere', 'planning', { placeId: 'anywhere' }],
    [
      'a block alone at Anywhere',
      'planning',
      { placeId: 'anywhere', scheduledStart: '2027-03-11T14:00' },
    ],
    ['a future start at another place', 'waiting_time', { placeId: 'work', startAt: '2027-03-12' }],
    [
      'a block today at another place',
      'waiting_place',
      { placeId: 'work', scheduledStart: '2027-03-11T14:00' },
    ],
    ['an overdue task at another place', 'waiting_place', { placeId: 'work', dueAt: '2027-03-01' }],
    ['a block later today', 'scheduled', { scheduledStart: '2027-03-11T23:59' }],
    ['a block at the next midnight', 'available', { scheduledStart: '2027-03-12T00:00' }],
    ['a block that begins now', 'available', { scheduledStart: LOCAL_NOW }],
    ['a start of exactly now', 'available', { startAt: LOCAL_NOW }],
    ['a distant due at Anywhere', 'available', { placeId: 'anywhere', dueAt: '2030-01-01' }],
    ['an undated Online task', 'available', { placeId: 'online' }],
  ])('%s is %s', (_name, expectedBucket, fields) => {
    expect(getBucket(fields)).toBe(expectedBucket);
  });

  test('an Online task waits offline, even when Online is the picked place', () => {
    const bucket = getBucket({ placeId: 'online' }, { placeId: 'online', isOnline: false });

    expect(bucket).toBe('waiting_place');
  });

  test.each([null, 'online', 'anywhere'])('the place %s matches no physical place', (placeId) => {
    expect(getBucket({ placeId: 'home' }, { placeId })).toBe('waiting_place');
  });

  test.each([
    ['2027-10-31T00:10', '2027-10-31T23:30', 'scheduled'],
    ['2027-03-28T00:40', '2027-03-29T00:10', 'available'],
  ])(
    'on the daylight-saving day of %s a block at %s is %s',
    (now, scheduledStart, expectedBucket) => {
      expect(getBucket({ scheduledStart }, { now })).toBe(expectedBucket);
    },
  );
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('an all-day start waits until local midnight', () => {
    const fields = { startAt: '2027-03-14' };

    expect(getBucket(fields, { now: '2027-03-13T23:59:59.999' })).toBe('waiting_time');
    expect(getBucket(fields, { now: '2027-03-14T00:00' })).toBe('available');
  });

  test('an all-day due is overdue from the next local midnight', () => {
    const task = createParsedTask({ dueAt: '2027-03-14' });

    expect(isOverdue(task, Date.parse('2027-03-14T23:59:59.999'))).toBe(false);
    expect(isOverdue(task, Date.parse('2027-03-15T00:00'))).toBe(true);
  });
});

test('a done task is never overdue', () => {
  const task = createParsedTask({ status: 'done', dueAt: '2027-03-01' });

  expect(isOverdue(task, Date.parse(LOCAL_NOW))).toBe(false);
});

test('compareByDue puts undated tasks last and breaks ties by creation time', () => {
  const tasks = [
    createTaskFixture({ id: 'newer' }),
    { ...createTaskFixture({ id: 'older' }), createdAt: '2027-01-01T00:00:00.000Z' },
    createTaskFixture({ id: 'all-day', dueAt: '2027-03-12' }),
    createTaskFixture({ id: 'timed', dueAt: '2027-03-12T23:59' }),
  ];

  const sortedIds = tasks
    .map(parseTask)
    .sort(compareByDue)
    .map(({ task }) => task.id);

  expect(sortedIds).toEqual(['timed', 'all-day', 'older', 'newer']);
});

test('countTasksAvailableAt counts only the available tasks of that place', () => {
  const tasks = [
    { placeId: 'work' },
    { placeId: 'work', startAt: '2027-03-12' },
    { placeId: 'work', scheduledStart: '2027-03-11T14:00' },
    { placeId: 'online' },
  ].map(createParsedTask);

  const taskCount = countTasksAvailableAt(
    getPlaceFixture('work'),
    tasks,
    PLACES,
    true,
    Date.parse(LOCAL_NOW),
  );

  expect(taskCount).toBe(1);
});

describe('findNextTransitionMs', () => {
  test.each([
    [{ startAt: '2027-03-11T11:00', dueAt: '2027-03-11T12:00' }, '2027-03-11T11:00'],
    [{ scheduledStart: '2027-03-11T11:30', dueAt: '2027-03-11T12:00' }, '2027-03-11T11:30'],
    [{ startAt: LOCAL_NOW, dueAt: '2027-03-11' }, '2027-03-12T00:00'],
    [{ dueAt: LOCAL_NOW }, '2027-03-11T10:40:00.001'],
  ])('for %j is %s', (fields, expectedTime) => {
    const transitionMs = findNextTransitionMs([createParsedTask(fields)], Date.parse(LOCAL_NOW));

    expect(transitionMs).toBe(Date.parse(expectedTime));
  });

  test('is Infinity when every date has passed', () => {
    const task = createParsedTask({ startAt: '2027-03-01', dueAt: '2027-03-10' });

    expect(findNextTransitionMs([task], Date.parse(LOCAL_NOW))).toBe(Infinity);
  });
});
