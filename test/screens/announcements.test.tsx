import { renderApp } from '../renderApp';
import { press } from '../userActions';

test('a toast is announced with its action', async () => {
  const { getServices } = await renderApp({ tasks: [{ title: 'Cook', placeId: 'home' }] });

  await press('Complete Cook', 'checkbox');

  expect(getServices().appHost.announcedMessages).toEqual(['Done: Cook. Undo is available.']);
});

test('a field error is announced', async () => {
  const { getServices } = await renderApp({});
  await press('Add task');

  await press('Save');

  expect(getServices().appHost.announcedMessages).toContain('Give the task a title');
});

test("a change of the task's destination is announced", async () => {
  const { getServices } = await renderApp({});
  await press('Add task');

  await press('Work', 'radio');

  expect(getServices().appHost.announcedMessages.at(-1)).toBe("Waits until you're at Work");
});
