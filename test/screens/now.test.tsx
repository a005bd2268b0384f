import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { getTab, getTaskTitles, openTab, press } from '../userActions';

const EMPTY_TITLE = 'Nothing fits here right now';

describe('the list', () => {
  test('Available is sorted by due with undated tasks last, then by creation', async () => {
    await renderApp({
      tasks: [
        { title: 'Undated, older', placeId: 'home' },
        { title: 'Undated, newer', placeId: 'online' },
        { title: 'Due all day', dueAt: '2027-03-11' },
        { title: 'Due at noon', dueAt: '2027-03-11T12:00' },
        { title: 'Overdue', dueAt: '2027-03-09' },
      ],
    });

    expect(getTaskTitles()).toEqual([
      'Overdue',
      'Due at noon',
      'Due all day',
      'Undated, older',
      'Undated, newer',
    ]);
  });

  test('Scheduled follows Available in block order, and Waiting comes last', async () => {
    await renderApp({
      tasks: [
        { title: 'Print the slides', placeId: 'work' },
        { title: 'Cook', placeId: 'home', scheduledStart: '2027-03-11T18:00' },
        { title: 'Study', placeId: 'home', scheduledStart: '2027-03-11T14:00' },
        { title: 'Water the plants', placeId: 'home' },
      ],
    });

    await press(/^Waiting/);

    expect(getTaskTitles()).toEqual(['Water the plants', 'Study', 'Cook', 'Print the slides']);
  });

  test('the subtitle gives the day and counts only available tasks', async () => {
    await renderApp({
      tasks: [
        { title: 'Water the plants', placeId: 'home' },
        { title: 'Print the slides', placeId: 'work' },
        { title: 'Cook', placeId: 'home', status: 'done' },
      ],
    });

    expect(screen.getByText('Thursday 11 March · 1 task fits here')).toBeOnTheScreen();
  });

  test('times follow a 12-hour clock', async () => {
    await renderApp({
      tasks: [{ title: 'Call the bank', startAt: '2027-03-11T19:00' }],
      device: { locale: { uses24HourClock: false, firstWeekday: 0 } },
    });

    await press(/^Waiting/);

    expect(screen.getByText('starts today 7:00 PM')).toBeOnTheScreen();
  });

  test('the planning link opens Inbox, also when Plan last showed another segment', async () => {
    await renderApp({ tasks: [{ title: 'Learn Italian' }, { title: 'Sort photos' }] });
    await openTab('Plan');
    await openTab('Overdue');
    await openTab('Now');

    await press('2 tasks need planning');

    expect(getTab('Inbox')).toBeSelected();
    expect(getTaskTitles().sort()).toEqual(['Learn Italian', 'Sort photos']);
  });
});

describe('Waiting', () => {
  const WAITING_TASKS = [
    { title: 'Starts Monday', startAt: '2027-03-15T09:00' },
    { title: 'Starts tonight', startAt: '2027-03-11T19:00' },
    { title: 'Needs Work', placeId: 'work' },
    { title: 'Overdue at Work', placeId: 'work', dueAt: '2027-03-10' },
  ];

  test('it starts collapsed, with a summary that counts overdue tasks', async () => {
    await renderApp({ tasks: WAITING_TASKS });

    expect(screen.getByRole('button', { name: /^Waiting, 4 tasks/ })).toBeCollapsed();
    expect(screen.getByText('2 need Work · 2 start later · 1 overdue')).toBeOnTheScreen();
    expect(getTaskTitles()).toEqual([]);
  });

  test('it lists overdue tasks, then those that need a place, then by start', async () => {
    await renderApp({ tasks: WAITING_TASKS });

    await press(/^Waiting/);

    expect(getTaskTitles()).toEqual([
      'Overdue at Work',
      'Needs Work',
      'Starts tonight',
      'Starts Monday',
    ]);
  });

  test('a second press collapses it', async () => {
    await renderApp({ tasks: WAITING_TASKS });
    await press(/^Waiting/);

    await press(/^Waiting/);

    expect(getTaskTitles()).toEqual([]);
  });

  test('a task blocked by time and place shows both reasons', async () => {
    await renderApp({ tasks: [{ title: 'Demo', placeId: 'work', startAt: '2027-03-15T09:00' }] });

    await press(/^Waiting/);

    expect(screen.getByText('starts Mon 09:00')).toBeOnTheScreen();
    expect(screen.getByText('needs Work')).toBeOnTheScreen();
  });
});

describe('the empty state', () => {
  test('with no tasks it invites the first one', async () => {
    await renderApp({});
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();

    await press('Add your first task');

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('it counts the waiting tasks and names the next one available here', async () => {
    await renderApp({
      tasks: [
        { title: 'Demo', placeId: 'work', startAt: '2027-03-11T12:00' },
        { title: 'Cook', placeId: 'home', startAt: '2027-03-11T19:00' },
      ],
    });

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('2 tasks are waiting')).toBeOnTheScreen();
    expect(screen.getByText('Next: Cook, today 19:00')).toBeOnTheScreen();
  });

  test('it offers to change the place when a task needs another one', async () => {
    await renderApp({ tasks: [{ title: 'Print the slides', placeId: 'work' }] });

    await press('Change place');
    await press(/^Work/, 'radio');

    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
    expect(getTaskTitles()).toEqual(['Print the slides']);
  });

  test('it appears after the last task is completed', async () => {
    await renderApp({ tasks: [{ title: 'Cook', placeId: 'home' }] });

    await press('Complete Cook', 'checkbox');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/^All done/)).toBeOnTheScreen();
  });

  test('it does not say that all is done while Inbox holds a task', async () => {
    await renderApp({ tasks: [{ title: 'Learn Italian' }] });

    expect(screen.queryByText(/^All done/)).toBeNull();
    expect(screen.getByRole('button', { name: '1 task needs planning' })).toBeOnTheScreen();
  });
});

describe('the pin offer', () => {
  test('in automatic mode it pins a place here, which is then detected', async () => {
    await renderApp({ contextState: { mode: 'auto' } });

    await press('Pin Work here');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Work · auto' })).toBeOnTheScreen();
    expect(screen.queryByText('Pin where you are')).toBeNull();
  });

  test('it is absent in manual mode', async () => {
    await renderApp({});

    expect(screen.queryByText('Pin where you are')).toBeNull();
  });
});
