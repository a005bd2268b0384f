import {
  createContextFixture,
  createTaskFixture,
  getPlaceFixture,
  LABEL_CONTEXT,
  parseLocalTime,
} from '../../test/createTaskFixture';
import {
  formatBlock,
  formatDestination,
  formatWaitingReason,
  formatWaitingSummary,
  getWaitingReasons,
} from './taskLabels';

const OFFLINE = { isOnline: false };

test.each([
  [{ startAt: '2027-03-11T19:00' }, ['starts today 19:00']],
  [{ startAt: '2027-03-12T09:00' }, ['starts tomorrow 09:00']],
  [{ startAt: '2027-03-16T09:00' }, ['starts Tue 09:00']],
  [{ startAt: '2027-03-25' }, ['starts 25 Mar']],
  [{ placeId: 'online' }, ['needs Online']],
  [{ placeId: 'work', startAt: '2027-03-01' }, ['needs Work']],
  [{ placeId: 'work', startAt: '2027-03-12' }, ['starts tomorrow', 'needs Work']],
  [{ placeId: 'work', status: 'done' }, []],
  [{ placeId: 'home' }, []],
])('offline at Home, the reasons of %j are %j', (fields, expectedLabels) => {
  const task = createTaskFixture(fields);

  const reasons = getWaitingReasons(
    task,
    getPlaceFixture(task.placeId),
    createContextFixture(OFFLINE),
  );

  expect(reasons.map((reason) => formatWaitingReason(reason, LABEL_CONTEXT))).toEqual(
    expectedLabels,
  );
});

test.each([
  [{ Home: 2 }, 2, '2 need Home · 2 start later'],
  [{ Home: 1 }, 1, '1 needs Home · 1 starts later'],
  [{}, 1200, '1,200 start later'],
  [
    { Home: 1, Work: 1, Gym: 1, Campus: 2, Library: 3 },
    0,
    '1 needs Home · 1 needs Work · 1 needs Gym · 5 need other places',
  ],
])(
  'the summary of %j and %i later starts is "%s"',
  (countsByName, startsLaterCount, expectedSummary) => {
    const placeCounts = Object.entries(countsByName).map(([name, taskCount]) => ({
      place: { name },
      taskCount,
    }));

    expect(formatWaitingSummary({ placeCounts, startsLaterCount, overdueCount: 0 })).toBe(
      expectedSummary,
    );
  },
);

test.each([
  ['2027-03-11T14:00', '14:00–15:30'],
  ['2027-03-12T23:00', 'tomorrow 23:00–00:30'],
  ['2027-03-28T01:30', '28 Mar 01:30–04:00'],
])('a 90-minute block at %s reads "%s"', (start, expectedLabel) => {
  expect(formatBlock(parseLocalTime(start), 90, LABEL_CONTEXT)).toBe(expectedLabel);
});

test.each([
  [{ placeId: 'anywhere' }, 'Goes to Inbox'],
  [{ placeId: 'home' }, 'Available now'],
  [{ placeId: 'work' }, "Waits until you're at Work"],
  [{ placeId: 'online' }, "Waits until you're online"],
  [{ placeId: 'anywhere', startAt: '2027-03-12T09:00' }, 'Waits until tomorrow 09:00'],
  [{ placeId: 'work', startAt: '2027-03-12' }, 'Waits until tomorrow, at Work'],
  [{ scheduledStart: '2027-03-11T14:00' }, 'Scheduled for 14:00'],
  [{ status: 'done' }, 'Stays in Done'],
])('offline at Home, the destination of %j is "%s"', (fields, expectedLabel) => {
  const task = createTaskFixture(fields);
  const place = getPlaceFixture(task.placeId);

  expect(formatDestination(task, place, createContextFixture(OFFLINE), LABEL_CONTEXT)).toBe(
    expectedLabel,
  );
});
