import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, getTaskTitles, press } from '../userActions';

const SAVE_ERROR = "Couldn't save; try again";
const COOK = { id: 'cook', title: 'Cook', notes: 'Risotto', placeId: 'home' };

async function openNewTask(title) {
  const app = await renderApp({});
  await press('Add task');
  if (title !== undefined) await enterText('Title', title);
  return app;
}

async function openCookTask() {
  const app = await renderApp({ tasks: [COOK] });
  await press(/^Cook/);
  return app;
}

describe('creating', () => {
  test('a new task has the title focused, no dates and the place Anywhere', async () => {
    await openNewTask();

    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
    expect(screen.queryByRole('button', { name: /^Clear/ })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Anywhere' })).toBeChecked();
    expect(screen.getByText('Goes to Inbox')).toBeOnTheScreen();
  });

  test('five taps store a title, a date and a place that survive a restart', async () => {
    const { controls } = await renderApp({});

    await press('Add task');
    await enterText('Title', 'Cook');
    await press('Due');
    await press('Tomorrow');
    await press('Home', 'radio');
    await press('Save');
    await controls.restartApp();

    expect(screen.getByRole('button', { name: 'Cook, Tomorrow, Home' })).toBeOnTheScreen();
  });

  test('the editor and then the toast say where the task lands', async () => {
    await openNewTask('Print the slides');

    await press('Work', 'radio');
    expect(screen.getByText("Waits until you're at Work")).toBeOnTheScreen();

    await press('Save');
    expect(screen.getByText("Saved. Waits until you're at Work")).toBeOnTheScreen();
  });

  test('the return key saves a trimmed title', async () => {
    const { readStoredData } = await openNewTask('  Cook  ');

    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    await advanceTime();

    expect((await readStoredData()).tasks).toMatchObject([{ title: 'Cook' }]);
  });

  test('a double tap on Save creates one task', async () => {
    const { readStoredData } = await openNewTask('Cook');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await press('Save');

    expect((await readStoredData()).tasks).toHaveLength(1);
  });
});

describe('validation', () => {
  test.each([
    ['a blank title', 'Title', '   ', 'Give the task a title'],
    ['a title of 201 characters', 'Title', 'a'.repeat(201), /^Too long by 1 character;/],
    ['notes of 5,002 characters', 'Notes', 'a'.repeat(5002), /^Too long by 2 characters;/],
  ])('%s blocks Save', async (_name, label, text, expectedError) => {
    const { readStoredData } = await openNewTask('Cook');

    await enterText(label, text);
    await press('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect((await readStoredData()).tasks).toEqual([]);
  });

  test('the title error leaves once a title is typed', async () => {
    await openNewTask();
    await press('Save');

    await enterText('Title', 'Cook');

    expect(screen.queryByText('Give the task a title')).toBeNull();
  });
});

describe('editing', () => {
  test('saving changes only the edited field of the same task', async () => {
    const { readStoredData } = await openCookTask();
    const [originalTask] = (await readStoredData()).tasks;

    await enterText('Notes', 'Risotto\nwith peas');
    await press('Save');

    expect((await readStoredData()).tasks).toEqual([
      { ...originalTask, notes: 'Risotto\nwith peas', updatedAt: expect.any(String) },
    ]);
  });

  test('cancelling the delete dialog keeps the task and the editor', async () => {
    const { readStoredData } = await openCookTask();

    await press('Delete task');
    await press('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cook');
    expect((await readStoredData()).tasks).toHaveLength(1);
  });

  test('deleting an edited task does not also ask to discard', async () => {
    await openCookTask();
    await enterText('Title', 'Bake');

    await press('Delete task');
    await press('Delete');

    expect(screen.getByText('Task deleted')).toBeOnTheScreen();
    expect(getTaskTitles()).toEqual([]);
  });
});

describe('leaving', () => {
  test('with no changes asks nothing', async () => {
    await openCookTask();

    await press('Cancel');

    expect(getTaskTitles()).toEqual(['Cook']);
  });

  test('"Discard" drops the changes', async () => {
    await openCookTask();
    await enterText('Title', 'Bake');

    await press('Cancel');
    await press('Discard');

    expect(getTaskTitles()).toEqual(['Cook']);
  });

  test('"Keep editing" keeps the input', async () => {
    await openNewTask('Bake');

    await press('Cancel');
    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bake');
  });

  test('the back button asks first after only the place has changed', async () => {
    const { controls } = await openCookTask();
    await press('Work', 'radio');

    await controls.simulateBackPress();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the back button on the discard dialog keeps the input', async () => {
    const { controls } = await openNewTask('Bake');
    await controls.simulateBackPress();

    await controls.simulateBackPress();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bake');
  });
});

describe('a failed write', () => {
  test('keeps the editor and its input, and a retry stores one task', async () => {
    const { controls, readStoredData } = await openNewTask('Bake');
    await controls.setStorageFault('write');

    await press('Save');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bake');

    await controls.setStorageFault(null);
    await press('Save');
    expect((await readStoredData()).tasks).toMatchObject([{ title: 'Bake' }]);
  });

  test('leaves the task as it was when the edit is then discarded', async () => {
    const { controls } = await openCookTask();
    await enterText('Title', 'Bake');
    await controls.setStorageFault('write');

    await press('Save');
    await press('Cancel');
    await press('Discard');

    expect(getTaskTitles()).toEqual(['Cook']);
  });

  test('of a deletion keeps the task', async () => {
    const { controls } = await openCookTask();
    await controls.setStorageFault('write');

    await press('Delete task');
    await press('Delete');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();

    await press('Cancel');
    expect(getTaskTitles()).toEqual(['Cook']);
  });
});
