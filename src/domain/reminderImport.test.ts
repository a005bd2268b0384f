import { findNewReminders, formatImportResult, toTaskFields } from './reminderImport';

const createReminder = (fields) => ({ id: 'r1', title: 'Milk', notes: '', dueAt: null, ...fields });

test('a reminder that a task came from is not new', () => {
  const reminders = [createReminder({ id: 'r1' }), createReminder({ id: 'r2' })];
  const tasks = [{ sourceReminderId: 'r1' }, { sourceReminderId: null }];

  expect(findNewReminders(reminders, tasks)).toEqual([reminders[1]]);
});

test('a reminder that is listed twice is new once', () => {
  expect(findNewReminders([createReminder(), createReminder()], [])).toHaveLength(1);
});

test('a title of 200 characters is kept', () => {
  const title = '🥛'.repeat(200);

  expect(toTaskFields(createReminder({ title }))).toMatchObject({ title, notes: '' });
});

test('a longer title is shortened and kept whole above the notes', () => {
  const title = '🥛'.repeat(201);

  expect(toTaskFields(createReminder({ title, notes: 'Oat' }))).toMatchObject({
    title: `${'🥛'.repeat(199)}…`,
    notes: `${title}\n\nOat`,
  });
});

test('notes are shortened to 5,000 characters', () => {
  expect(toTaskFields(createReminder({ notes: 'n'.repeat(5001) })).notes).toHaveLength(5000);
});

test.each([
  [' ', 'Untitled reminder'],
  [' Milk\nand eggs ', 'Milk and eggs'],
])('the reminder title %j becomes the task title %j', (title, expectedTitle) => {
  expect(toTaskFields(createReminder({ title })).title).toBe(expectedTitle);
});

test.each([
  [12, 3, '12 imported, 3 already here'],
  [12, 0, '12 imported'],
  [0, 3, '0 imported, 3 already here'],
  [0, 0, 'No open reminders to import'],
])('%i new and %i known reminders read %p', (importedCount, existingCount, expectedMessage) => {
  expect(formatImportResult({ importedCount, existingCount, shortenedCount: 0 })).toBe(
    expectedMessage,
  );
});
