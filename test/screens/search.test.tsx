import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { enterText, getTaskTitles, openTab, press } from '../userActions';

const TASKS = [
  { title: 'Print the résumé', placeId: 'work' },
  { title: 'Call the agency', notes: 'Ask about the RESUME format' },
  { title: 'Draft the resume', status: 'done' },
  { title: 'Buy milk', startAt: '2027-03-12T09:00' },
];

async function searchFor(query) {
  await renderApp({ tasks: TASKS });
  await openTab('Plan');
  await press('Search');
  await enterText('Search tasks', query);
}

test('search covers the titles and notes of open and done tasks', async () => {
  await searchFor('resume');

  expect(getTaskTitles()).toEqual(['Print the résumé', 'Call the agency', 'Draft the resume']);
});

test('the results narrow as the user types', async () => {
  await searchFor('resume');

  await enterText('Search tasks', 'resume pri');

  expect(getTaskTitles()).toEqual(['Print the résumé']);
});

test.each([
  ['print', /^Print the résumé, needs Work/],
  ['agency', /^Call the agency, Inbox/],
  ['draft', /^Draft the resume, Done/],
  ['milk', /^Buy milk, starts tomorrow 09:00/],
])('the result for %p says where the task stands', async (query, expectedLabel) => {
  await searchFor(query);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a query that matches nothing says so', async () => {
  await searchFor('.*(');

  expect(screen.getByText('No tasks found')).toBeOnTheScreen();
});

test('clearing the query clears the results', async () => {
  await searchFor('resume');

  await press('Clear search');

  expect(getTaskTitles()).toEqual([]);
  expect(screen.getByText('Find any task')).toBeOnTheScreen();
});

test('editing a result returns to the same search, updated', async () => {
  await searchFor('milk');

  await press(/^Buy milk/);
  await enterText('Title', 'Buy oat milk');
  await press('Save');

  expect(screen.getByLabelText('Search tasks')).toHaveDisplayValue('milk');
  expect(getTaskTitles()).toEqual(['Buy oat milk']);
});

test('a result can be completed and the completion undone', async () => {
  await searchFor('milk');

  await press('Complete Buy milk', 'checkbox');
  expect(screen.getByRole('button', { name: /^Buy milk, Done/ })).toBeOnTheScreen();

  await press('Undo');
  expect(screen.getByRole('checkbox', { name: 'Complete Buy milk' })).not.toBeChecked();
});
