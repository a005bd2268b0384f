import { createCrowdedScenario, createWorkday, LONG_TITLE } from './scenarios';

async function openNewTask(app, title = 'Return the library books') {
  await app.loadScenario(createWorkday());
  await app.press('Add task');
  await app.enterText('Title', title);
}

async function openStoredTask(app) {
  await app.loadScenario(createWorkday());
  await app.press(/^Review the Q2 budget/);
  await app.expectText('Available now');
}

async function pickDay(app, field, day) {
  await app.press(field);
  await app.press(day, 'radio');
  await app.press('Done');
  await app.getControl('Done').waitFor({ state: 'detached' });
}

export const EDITOR_STATES = {
  new: (app) => openNewTask(app, ''),
  edit: openStoredTask,
  async 'place-input'(app) {
    await openNewTask(app);
    await pickDay(app, 'Due', 'Saturday 13 March');
    await app.press('Home', 'radio');
    await app.expectText("Waits until you're at Home");
  },
  async 'date-input'(app) {
    await openNewTask(app);
    await app.press('Due');
    await app.press('Saturday 13 March', 'radio');
    await app.press('17:00', 'radio');
  },
  async 'block-input'(app) {
    await openNewTask(app);
    await app.press('Schedule');
    await app.expectText('Duration');
  },
  async 'block-error'(app) {
    await openNewTask(app);
    await app.press('Schedule');
    await app.press('Other duration', 'radio');
    await app.enterText('Minutes', '900');
    await app.expectText('A block lasts');
  },
  async 'title-missing'(app) {
    await openNewTask(app, '');
    await app.press('Save');
    await app.expectText('Give the task a title');
  },
  async 'text-too-long'(app) {
    await openNewTask(app, `${LONG_TITLE} And more.`);
    await app.enterText('Notes', 'Minutes of the meeting. '.repeat(210));
    await app.press('Save');
    await app.expectText('the limit is 200');
  },
  async 'due-before-start'(app) {
    await openNewTask(app);
    await pickDay(app, 'Start', 'Saturday 20 March');
    await pickDay(app, 'Due', 'Friday 19 March');
    await app.expectText('Due must be after start');
  },
  async 'write-failure'(app) {
    await openNewTask(app);
    await app.runControl('setStorageFault', 'write');
    await app.press('Save');
    await app.expectText("Couldn't save; try again");
  },
  async 'delete-dialog'(app) {
    await openStoredTask(app);
    await app.press('Delete task');
    await app.expectText('Delete this task?');
  },
  async 'discard-dialog'(app) {
    await openNewTask(app);
    await app.press('Cancel');
    await app.expectText('Discard changes?');
  },
  async crowded(app) {
    await app.loadScenario(createCrowdedScenario());
    await app.press(/^Collect the signed forms/);
    await app.expectText('Available now');
  },
};
