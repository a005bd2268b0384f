import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { getTaskTitles, press, swipeTask } from '../userActions';

const SAVE_ERROR = "Couldn't save; try again";
const COOK = { id: 'cook', title: 'Cook', placeId: 'home' };
const SWEEP = { id: 'sweep', title: 'Sweep', placeId: 'home' };

async function runAccessibilityAction(title, actionLabel) {
  const row = screen.getByRole('button', { name: new RegExp(`^${title}`) });
  const { name } = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await advanceTime();
}

describe('completing', () => {
  test('the checkbox stores the task as done and names it in a toast', async () => {
    const { readStoredData } = await renderApp({ tasks: [COOK] });

    await press('Complete Cook', 'checkbox');

    expect(screen.getByText('Done: Cook')).toBeOnTheScreen();
    expect((await readStoredData()).tasks).toMatchObject([
      { status: 'done', completedAt: expect.stringMatching(/^2027-03-11T09:40/) },
    ]);
  });

  test('a ticked row stays for a moment before it leaves', async () => {
    await renderApp({ tasks: [COOK, SWEEP] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Cook' }));
    await advanceTime(100);
    expect(screen.getByRole('checkbox', { name: 'Complete Cook' })).toBeChecked();

    await advanceTime();
    expect(getTaskTitles()).toEqual(['Sweep']);
  });

  test('a swipe right completes the task with a haptic', async () => {
    const { getServices } = await renderApp({ tasks: [COOK, SWEEP] });
    const playSuccess = jest.spyOn(getServices().haptics, 'playSuccess');

    await swipeTask('cook', 'right');

    expect(getTaskTitles()).toEqual(['Sweep']);
    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  test('a short swipe changes nothing', async () => {
    await renderApp({ tasks: [COOK] });

    await swipeTask('cook', 'right', 40);

    expect(screen.getByRole('checkbox', { name: 'Complete Cook' })).not.toBeChecked();
  });

  test('a screen reader completes a task with an action', async () => {
    await renderApp({ tasks: [COOK, SWEEP] });

    await runAccessibilityAction('Cook', 'Complete');

    expect(getTaskTitles()).toEqual(['Sweep']);
  });

  test('Undo returns the task to its position', async () => {
    await renderApp({ tasks: [COOK, SWEEP] });
    await swipeTask('cook', 'right');

    await press('Undo');

    expect(getTaskTitles()).toEqual(['Cook', 'Sweep']);
    expect(screen.getByRole('checkbox', { name: 'Complete Cook' })).not.toBeChecked();
  });

  test('Undo after two completions reopens only the last', async () => {
    await renderApp({ tasks: [COOK, SWEEP] });
    await swipeTask('cook', 'right');
    await swipeTask('sweep', 'right');

    await press('Undo');

    expect(getTaskTitles()).toEqual(['Sweep']);
  });
});

describe('Later', () => {
  test.each([
    ['In 1 hour', 'starts today 11:40'],
    ['This evening', 'starts today 18:00'],
    ['Tomorrow morning', 'starts tomorrow 09:00'],
  ])('"%s" moves the task to Waiting as "%s"', async (option, expectedReason) => {
    await renderApp({ tasks: [COOK] });

    await swipeTask('cook', 'left');
    await press(new RegExp(`^${option}`));
    await press(/^Waiting/);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('a picked date sets the start and keeps the due', async () => {
    const { readStoredData } = await renderApp({ tasks: [{ ...COOK, dueAt: '2027-03-26' }] });

    await swipeTask('cook', 'left');
    await press('Pick a date');
    await press('Thursday 25 March', 'radio');
    await press('Done');

    expect((await readStoredData()).tasks).toMatchObject([
      { startAt: '2027-03-25', startAllDay: true, dueAt: '2027-03-26' },
    ]);
  });

  test('starts after the due are not offered', async () => {
    await renderApp({ tasks: [{ ...COOK, dueAt: '2027-03-11T17:00' }] });

    await runAccessibilityAction('Cook', 'Later');

    expect(screen.getByRole('button', { name: /^In 1 hour/ })).toBeOnTheScreen();
    expect(screen.queryByText('This evening')).toBeNull();
    expect(screen.queryByText('Tomorrow morning')).toBeNull();
  });

  test('past days and days after the due cannot be picked', async () => {
    await renderApp({ tasks: [{ ...COOK, dueAt: '2027-03-13' }] });

    await swipeTask('cook', 'left');
    await press('Pick a date');

    expect(screen.getByRole('radio', { name: 'Wednesday 10 March' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Saturday 13 March' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: 'Sunday 14 March' })).toBeDisabled();
  });

  test('a picked start that has passed is refused', async () => {
    const { readStoredData } = await renderApp({ tasks: [COOK] });
    await swipeTask('cook', 'left');
    await press('Pick a date');

    await press('09:00', 'radio');
    await press('Today');

    expect(screen.getByText('Pick a later day or time')).toBeOnTheScreen();
    expect((await readStoredData()).tasks).toMatchObject([{ startAt: null }]);
  });

  test('a due that is too close can be moved instead', async () => {
    const { readStoredData } = await renderApp({ tasks: [{ ...COOK, dueAt: '2027-03-11T11:00' }] });
    await swipeTask('cook', 'left');

    await press(/^Change due date/);
    await press(/^Tomorrow/);

    expect((await readStoredData()).tasks).toMatchObject([{ dueAt: '2027-03-12T10:00:00.000Z' }]);
  });

  test('an overdue task gets Reschedule instead', async () => {
    await renderApp({ tasks: [{ ...COOK, dueAt: '2027-03-10' }] });

    await swipeTask('cook', 'left');

    expect(screen.getByRole('heading', { name: 'Reschedule' })).toBeOnTheScreen();
  });

  test('Undo restores the previous start', async () => {
    const { readStoredData } = await renderApp({ tasks: [{ ...COOK, startAt: '2027-03-01' }] });
    await swipeTask('cook', 'left');
    await press(/^This evening/);

    await press('Undo');

    expect((await readStoredData()).tasks).toMatchObject([
      { startAt: '2027-03-01', startAllDay: true },
    ]);
  });
});

test('a tap on the toast dismisses it', async () => {
  await renderApp({ tasks: [COOK] });
  await press('Complete Cook', 'checkbox');

  fireEvent.press(screen.getByText('Done: Cook'));

  expect(screen.queryByText('Done: Cook')).toBeNull();
});

test('Undo restores the start after a double tap on a Later option', async () => {
  await renderApp({ tasks: [COOK] });
  await swipeTask('cook', 'left');
  fireEvent.press(screen.getByRole('button', { name: /^This evening/ }));
  await press(/^This evening/);

  await press('Undo');

  expect(getTaskTitles()).toEqual(['Cook']);
});

describe('a failed write', () => {
  test.each([
    ['the checkbox', () => press('Complete Cook', 'checkbox')],
    ['a swipe', () => swipeTask('cook', 'right')],
  ])('after %s leaves the task open', async (_name, runCompletion) => {
    const { controls } = await renderApp({ tasks: [COOK] });
    await controls.setStorageFault('write');

    await runCompletion();

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Complete Cook' })).not.toBeChecked();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('after Undo leaves the task done', async () => {
    const { controls } = await renderApp({ tasks: [COOK] });
    await swipeTask('cook', 'right');
    await controls.setStorageFault('write');

    await press('Undo');

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(getTaskTitles()).toEqual([]);
  });

  test('after Later keeps the sheet open and the task available', async () => {
    const { controls } = await renderApp({ tasks: [COOK] });
    await swipeTask('cook', 'left');
    await controls.setStorageFault('write');

    await press(/^This evening/);
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();

    await press('Close');
    expect(getTaskTitles()).toEqual(['Cook']);
  });

  test('is not stored by the next successful write', async () => {
    const { controls } = await renderApp({ tasks: [COOK, SWEEP] });
    await controls.setStorageFault('write');
    await swipeTask('cook', 'right');
    await controls.setStorageFault(null);

    await swipeTask('sweep', 'right');
    await controls.restartApp();

    expect(getTaskTitles()).toEqual(['Cook']);
  });
});
