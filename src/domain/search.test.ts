import { createSearchEntry, searchTasks } from './search';
import { createTask } from './tasks';

function isMatch(query, title, notes = '') {
  const task = createTask('task', { title, notes, placeId: 'anywhere' }, 0);
  return searchTasks([createSearchEntry(task)], query).length === 1;
}

test.each([
  ['BANK', 'Call the bank'],
  ['cafe', 'Meet at the Café'],
  ['café', 'Meet at the cafe'],
  ['caf\u00e9', 'Meet at the cafe\u0301'],
  ['strasse', 'Torstraße 1'],
  ['lodz', 'Train to Łódź'],
  ['istanbul', 'Fly to İstanbul'],
  ["mum's", 'Mum’s birthday'],
  ['牛乳', '牛乳を買う'],
  ['bank  call', 'Call the bank'],
  ['c++ (', 'Learn C++ (again)'],
])('the query %p finds %p', (query, title) => {
  expect(isMatch(query, title)).toBe(true);
});

test.each(['.*', 'b.nk', '[', '\\', '^Call'])('the query %p is plain text', (query) => {
  expect(isMatch(query, 'Call the bank')).toBe(false);
});

test('the words of a query may be split between title and notes', () => {
  expect(isMatch('bank mortgage', 'Call the bank', 'Ask about the mortgage')).toBe(true);
});

test('every word of a query must match', () => {
  expect(isMatch('bank dentist', 'Call the bank')).toBe(false);
});

test('a word does not match across the end of the title', () => {
  expect(isMatch('bankask', 'Call the bank', 'Ask about the mortgage')).toBe(false);
});

test('a blank query finds nothing', () => {
  expect(isMatch('  ', 'Call the bank')).toBe(false);
});
