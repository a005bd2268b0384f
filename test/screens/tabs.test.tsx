import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { enterText, getTab, openTab, press } from '../userActions';

const TAB_NAMES = ['Now', 'Plan', 'Calendar', 'Places', 'Settings'];

test('the five tabs are in the order of the spec', async () => {
  await renderApp({});

  const tabs = within(screen.getByLabelText('Tabs')).getAllByRole(/^(tab|button)$/);

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(TAB_NAMES);
});

test.each(TAB_NAMES)('the "+" on %s adds a task and returns to that tab', async (name) => {
  const { readStoredData } = await renderApp({});
  await openTab(name);

  await press('Add task');
  await enterText('Title', 'Read chapter');
  await press('Save');

  expect(getTab(name)).toBeSelected();
  expect((await readStoredData()).tasks).toMatchObject([{ title: 'Read chapter' }]);
});

test('a fresh install with every feature off requests no permission anywhere', async () => {
  const { controls, device } = await renderApp();
  await press(/^Work/);
  await press('Choose place manually');
  await controls.restartApp();

  for (const name of TAB_NAMES) await openTab(name);
  await openTab('Places');
  await press(/^Home/);
  await press('Show map');

  expect(device.state).toMatchObject({ requestedPermissions: [], systemSettingsOpenCount: 0 });
});

test('with every feature off, permissions that are granted are not used', async () => {
  const { controls, getServices } = await renderApp({
    device: { permissions: { location: 'granted', calendar: 'granted', reminders: 'granted' } },
  });
  const { calendarSource, locationSource } = getServices();
  const deviceReads = [
    jest.spyOn(calendarSource, 'listCalendars'),
    jest.spyOn(calendarSource, 'listEvents'),
    jest.spyOn(calendarSource, 'listOpenReminders'),
    jest.spyOn(locationSource, 'getCurrentFix'),
  ];

  await controls.resumeApp();
  for (const name of TAB_NAMES) await openTab(name);

  for (const deviceRead of deviceReads) expect(deviceRead).not.toHaveBeenCalled();
});

// With `freezeOnBlur`, this sequence keeps React re-rendering the suspended tabs without end.
test('the app still responds after a resume once every tab has been visited', async () => {
  const { controls } = await renderApp({});
  for (const name of TAB_NAMES) await openTab(name);

  await controls.resumeApp();
  await openTab('Now');

  expect(getTab('Now')).toBeSelected();
});
