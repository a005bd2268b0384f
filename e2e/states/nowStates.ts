import { createCrowdedScenario, createWorkday } from './scenarios';

const NO_CALENDAR = { calendarEnabled: false };

export const NOW_STATES = {
  async list(app) {
    await app.loadScenario(createWorkday());
    await app.expectText('Free until 12:00');
  },
  async 'waiting-open'(app) {
    const { tasks } = createWorkday();
    await app.loadScenario(
      createWorkday({
        tasks: tasks.filter(({ title }) =>
          /balcony|dentist|budget|recycling|parcel|piano/.test(title),
        ),
        contextState: { manualPlaceId: 'home' },
        settings: NO_CALENDAR,
      }),
    );
    await app.press(/^Waiting/);
    await app.expectText('needs Work');
  },
  async 'empty-with-waiting'(app) {
    await app.loadScenario({
      places: ['Home', 'Work', 'Errands'].map((name) => ({ name })),
      tasks: [
        { title: 'Buy stamps', placeId: 'errands', startAt: '2027-03-11T14:00' },
        { title: 'Print the handouts', placeId: 'work', dueAt: '2027-03-10' },
        { title: 'Fix the shelf', placeId: 'home' },
      ],
      contextState: { manualPlaceId: 'errands' },
    });
    await app.expectText('3 tasks are waiting');
  },
  async 'no-tasks'(app) {
    await app.loadScenario({});
    await app.expectText('Add your first task');
  },
  async 'all-done'(app) {
    await app.loadScenario({ tasks: [{ title: 'Pay the rent', status: 'done' }] });
    await app.expectText('All done');
  },
  async elsewhere(app) {
    await app.loadScenario(
      createWorkday({ device: { location: { latitude: 48, longitude: 11 } } }),
    );
    await app.expectText('Elsewhere · auto');
  },
  async locating(app) {
    await app.loadScenario(
      createWorkday({
        contextState: { lastAutoPlaceId: null },
        device: { serviceFaults: { location: 'timeout' } },
      }),
    );
    await app.expectText('Locating…');
  },
  async 'no-pins'(app) {
    await app.loadScenario({ settings: { locationEnabled: true } });
    await app.expectText('Pin where you are');
  },
  async offline(app) {
    await app.loadScenario(createWorkday({ device: { isOnline: false } }));
    await app.expectText("You're offline");
  },
  async 'mid-swipe'(app) {
    await app.loadScenario(createWorkday({ settings: NO_CALENDAR }));
    await app.startSwipe('Review the Q2 budget', 105);
  },
  async later(app) {
    await app.loadScenario(createWorkday({ settings: NO_CALENDAR }));
    await app.swipeTask('Call the dentist', -130);
    await app.expectText('Tomorrow morning');
  },
  async undo(app) {
    await app.loadScenario(createWorkday());
    await app.press('Complete Call the dentist', 'checkbox');
    await app.getControl('Complete Call the dentist', 'checkbox').waitFor({ state: 'detached' });
  },
  async 'write-failure'(app) {
    await app.loadScenario(createWorkday());
    await app.runControl('setStorageFault', 'write');
    await app.press('Complete Call the dentist', 'checkbox');
    await app.expectText("Couldn't save; try again");
  },
  async crowded(app) {
    await app.loadScenario(createCrowdedScenario());
    await app.expectText('Available');
    await app.press(/^Waiting/);
  },
};

export const PICKER_STATES = {
  async automatic(app) {
    await app.loadScenario(createWorkday());
    await app.press('Work · auto');
    await app.expectText('At Work');
  },
  async manual(app) {
    await app.loadScenario(
      createWorkday({
        contextState: { manualPlaceId: 'home', manualUntil: '2027-03-11T10:25:00.000Z' },
      }),
    );
    await app.press('Home · manual');
    await app.expectText('Home until 11:25');
  },
  async 'location-off'(app) {
    await app.loadScenario({ tasks: createWorkday().tasks.slice(0, 4) });
    await app.press('Home · manual');
    await app.expectText('Where are you?');
  },
  async crowded(app) {
    await app.loadScenario(createCrowdedScenario());
    await app.press(/ · auto$/);
    await app.expectText('Where are you?');
  },
};
