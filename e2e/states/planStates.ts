import { createWorkday } from './scenarios';

const SEGMENTS = ['Inbox', 'Today', 'Upcoming', 'Overdue'];

async function openPlan(app, scenario, segment = 'Inbox') {
  await app.loadScenario(scenario);
  await app.openTab('Plan');
  await app.openTab(segment);
}

async function openDone(app, scenario) {
  await openPlan(app, scenario);
  await app.press('Done');
}

async function openSearch(app, query) {
  await openPlan(app, createWorkday());
  await app.press('Search');
  await app.enterText('Search tasks', query);
}

export const PLAN_STATES = {
  ...Object.fromEntries(
    SEGMENTS.flatMap((segment) => [
      [segment.toLowerCase(), (app) => openPlan(app, createWorkday(), segment)],
      [`${segment.toLowerCase()}-empty`, (app) => openPlan(app, {}, segment)],
    ]),
  ),
  done: (app) => openDone(app, createWorkday()),
  'done-empty': (app) => openDone(app, {}),
  'search-start': (app) => openSearch(app, ''),
  async search(app) {
    await openSearch(app, 'the p');
    await app.expectText('Results');
  },
  async 'search-empty'(app) {
    await openSearch(app, 'zeppelin');
    await app.expectText('No tasks found');
  },
  async reschedule(app) {
    await openPlan(app, createWorkday(), 'Overdue');
    await app.press('Reschedule Send the signed lease');
    await app.expectText('Next week');
  },
  async 'set-place'(app) {
    await openPlan(app, createWorkday());
    await app.press('Place for Find a piano teacher');
    await app.getControl('Errands', 'radio').waitFor();
  },
};

async function openCalendar(app, changes, expectedText) {
  await app.loadScenario(createWorkday(changes));
  await app.openTab('Calendar');
  await app.expectText(expectedText);
}

export const CALENDAR_STATES = {
  agenda: (app) => openCalendar(app, {}, 'Team stand-up'),
  async 'empty-day'(app) {
    await openCalendar(app, {}, 'Team stand-up');
    await app.press('Sunday 14 March', 'radio');
    await app.expectText('Nothing planned');
  },
  loading: (app) =>
    openCalendar(app, { device: { serviceFaults: { calendar: 'timeout' } } }, 'March 2027'),
  'not-connected': (app) =>
    openCalendar(app, { settings: { calendarEnabled: false } }, 'Connect calendar'),
  denied: (app) =>
    openCalendar(
      app,
      { device: { permissions: { calendar: 'denied' } } },
      'Calendar access is off',
    ),
  'read-failure': (app) =>
    openCalendar(
      app,
      { device: { serviceFaults: { calendar: 'error' } } },
      "Couldn't read your calendar",
    ),
  async 'event-details'(app) {
    await openCalendar(app, {}, 'Team stand-up');
    await app.press(/^Design review/);
    await app.expectText('Walk through the new checkout flow');
  },
};
