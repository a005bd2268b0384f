import { buildAgenda, groupTasksByDay } from './agenda';
import { parseTask } from './taskRules';
import { createTask } from './tasks';

const toLocalInstant = (localTime) => new Date(localTime).toISOString();

/** The [day, timeMs] pairs under which a task with `fields` is listed in March 2027. */
function getListings(fields) {
  const task = createTask('task', { title: 'Report', placeId: 'anywhere', ...fields }, 0);
  return [...groupTasksByDay([parseTask(task)], '2027-03-01')].flatMap(([day, entries]) =>
    entries.map(({ timeMs }) => [day, timeMs]),
  );
}

function createEvent(title, localStart, localEnd) {
  return { title, start: toLocalInstant(localStart), end: toLocalInstant(localEnd), allDay: false };
}

const createTaskEntry = (title, localTime) => ({
  task: { title },
  timeMs: localTime && Date.parse(localTime),
});

const getTitles = (entries) => entries.map((entry) => (entry.task ?? entry.event).title);

// March 2027 holds a daylight-saving change in Berlin and in Los Angeles.
describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a task is on each day that holds its start, block or due', () => {
    const listings = getListings({
      startAt: '2027-03-01',
      scheduledStart: toLocalInstant('2027-03-29T00:00'),
      dueAt: '2027-03-31',
    });

    expect(listings).toEqual([
      ['2027-03-01', null],
      ['2027-03-29', Date.parse('2027-03-29T00:00')],
      ['2027-03-31', null],
    ]);
  });

  test('dates just outside the month are not in it', () => {
    const listings = getListings({
      startAt: toLocalInstant('2027-02-28T23:59'),
      dueAt: toLocalInstant('2027-04-01T00:00'),
    });

    expect(listings).toEqual([]);
  });
});

test('a block takes priority over a due and a start on the same day', () => {
  const listings = getListings({
    startAt: toLocalInstant('2027-03-11T08:00'),
    scheduledStart: toLocalInstant('2027-03-11T14:00'),
    dueAt: toLocalInstant('2027-03-11T18:00'),
  });

  expect(listings).toEqual([['2027-03-11', Date.parse('2027-03-11T14:00')]]);
});

test('a due takes priority over a start on the same day', () => {
  const listings = getListings({
    startAt: toLocalInstant('2027-03-11T08:00'),
    dueAt: toLocalInstant('2027-03-11T18:00'),
  });

  expect(listings).toEqual([['2027-03-11', Date.parse('2027-03-11T18:00')]]);
});

test('the agenda has all-day entries first, then events and tasks by time', () => {
  const events = [
    createEvent('Review', '2027-03-11T14:00', '2027-03-11T15:00'),
    createEvent('Night train', '2027-03-10T22:00', '2027-03-11T06:00'),
    createEvent('Conference', '2027-03-10T09:00', '2027-03-12T17:00'),
    createEvent('Tomorrow', '2027-03-12T09:00', '2027-03-12T10:00'),
  ];
  const taskEntries = [createTaskEntry('Noon', '2027-03-11T12:00'), createTaskEntry('Rent', null)];

  expect(getTitles(buildAgenda('2027-03-11', events, taskEntries))).toEqual([
    'Conference',
    'Rent',
    'Night train',
    'Noon',
    'Review',
  ]);
});
