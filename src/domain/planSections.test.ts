import { buildDoneSections } from './doneTasks';
import { buildPlanSections } from './planSections';
import { compareByDue, parseTask } from './taskRules';
import { createTask } from './tasks';

const toLocalInstant = (localTime) => new Date(localTime).toISOString();
const getTitles = (tasks) => tasks.map((task) => task.title);
const createTasks = (fieldsByTitle) =>
  Object.entries(fieldsByTitle).map(([title, fields], index) =>
    createTask(title, { title, placeId: 'anywhere', ...fields }, index),
  );

function buildSections(fieldsByTitle, localNow = '2027-03-11T10:40') {
  const openTasks = createTasks(fieldsByTitle).map(parseTask).sort(compareByDue);
  const sections = buildPlanSections(openTasks, 'anywhere', Date.parse(localNow));
  return {
    inbox: getTitles(sections.inbox),
    today: getTitles(sections.today),
    overdue: getTitles(sections.overdue),
    upcoming: sections.upcoming.map(({ day, tasks }) => [day, ...getTitles(tasks)]),
  };
}

test('Inbox holds only tasks with no start, no due and the place Anywhere', () => {
  const { inbox } = buildSections({
    unplanned: {},
    started: { startAt: '2027-03-01' },
    due: { dueAt: '2027-06-01' },
    placed: { placeId: 'work' },
  });

  expect(inbox).toEqual(['unplanned']);
});

test('a task due earlier today is in both Today and Overdue', () => {
  const sections = buildSections({ missed: { dueAt: toLocalInstant('2027-03-11T09:00') } });

  expect(sections).toMatchObject({ today: ['missed'], overdue: ['missed'] });
});

test('Upcoming lists a task once, under its earliest date in the range', () => {
  const { upcoming } = buildSections({
    both: { startAt: '2027-03-13', dueAt: '2027-03-15' },
    startedToday: { startAt: '2027-03-11', dueAt: '2027-03-16' },
  });

  expect(upcoming).toEqual([
    ['2027-03-13', 'both'],
    ['2027-03-16', 'startedToday'],
  ]);
});

test('the tasks of an upcoming day are in order of time', () => {
  const { upcoming } = buildSections({
    evening: { dueAt: toLocalInstant('2027-03-12T19:00') },
    morning: { startAt: toLocalInstant('2027-03-12T08:00') },
  });

  expect(upcoming).toEqual([['2027-03-12', 'morning', 'evening']]);
});

// The 14 days after 20 March hold Berlin's change to summer time.
describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('Today runs from local midnight to local midnight', () => {
      const { today } = buildSections({
        yesterday: { dueAt: toLocalInstant('2027-03-10T23:59') },
        first: { dueAt: toLocalInstant('2027-03-11T00:00') },
        allDay: { dueAt: '2027-03-11' },
        last: { startAt: toLocalInstant('2027-03-11T23:59') },
        tomorrow: { startAt: '2027-03-12' },
      });

      expect(today).toEqual(['first', 'allDay', 'last']);
    });

    test('Upcoming runs from tomorrow through the 14th day', () => {
      const tasks = {
        today: { dueAt: '2027-03-20' },
        first: { startAt: '2027-03-21' },
        last: { dueAt: '2027-04-03' },
        beyond: { startAt: '2027-04-04' },
      };

      expect(buildSections(tasks, '2027-03-20T23:30').upcoming).toEqual([
        ['2027-03-21', 'first'],
        ['2027-04-03', 'last'],
      ]);
    });

    test('an all-day due is overdue only once its day has ended', () => {
      const tasks = { rent: { dueAt: '2027-03-14' } };

      expect(buildSections(tasks, '2027-03-14T23:59:59.999').overdue).toEqual([]);
      expect(buildSections(tasks, '2027-03-15T00:00').overdue).toEqual(['rent']);
    });

    test('a done task is recent through the 30th day after its completion', () => {
      const doneTasks = createTasks({
        day30: { status: 'done', completedAt: toLocalInstant('2027-03-01T00:00') },
        day31: { status: 'done', completedAt: toLocalInstant('2027-02-28T23:59') },
      });

      const { recent, older } = buildDoneSections(doneTasks, '2027-03-31');

      expect([getTitles(recent), getTitles(older)]).toEqual([['day30'], ['day31']]);
    });
  },
);
