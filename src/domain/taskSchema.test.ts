import { taskSchema, validateBlockMinutes } from './taskSchema';

function validateTask(fields) {
  return taskSchema.validate({
    title: 'Cook',
    notes: '',
    startAt: null,
    dueAt: null,
    placeId: 'home',
    scheduledStart: null,
    scheduledMinutes: null,
    ...fields,
  });
}

test.each([
  ['a title of 200 characters', { title: 'a'.repeat(200) }],
  ['a title of 200 emoji', { title: '🍅'.repeat(200) }],
  ['notes of 5,000 characters', { notes: 'a'.repeat(5000) }],
  ['notes with line breaks and indentation', { notes: '  rice\n\n  peas\n' }],
  [
    'a start at 15:00 with an all-day due that day',
    { startAt: '2027-05-10T13:00:00.000Z', dueAt: '2027-05-10' },
  ],
])('accepts %s unchanged', async (_name, fields) => {
  await expect(validateTask(fields)).resolves.toMatchObject(fields);
});

test.each([
  ['a blank title', { title: ' \n ' }, 'title'],
  ['a title of 201 characters', { title: 'a'.repeat(201) }, 'title'],
  ['notes of 5,001 characters', { notes: 'a'.repeat(5001) }, 'notes'],
  ['a block of 4 minutes', { scheduledMinutes: 4 }, 'scheduledMinutes'],
])('rejects %s', async (_name, fields, expectedPath) => {
  await expect(validateTask(fields)).rejects.toMatchObject({ path: expectedPath });
});

test('reports a due before the start on the due field', async () => {
  await expect(validateTask({ startAt: '2027-05-10', dueAt: '2027-05-09' })).rejects.toMatchObject({
    path: 'dueAt',
    message: 'Due must be after start',
  });
});

test('trims the title before measuring it', async () => {
  const title = 'a'.repeat(200);

  await expect(validateTask({ title: ` ${title} ` })).resolves.toMatchObject({ title });
});

test.each([5, 720])('a block of %d minutes is valid', (minutes) => {
  expect(validateBlockMinutes(minutes)).toBeUndefined();
});

test.each([4, 721, 7.5, NaN])('a block of %d minutes is invalid', (minutes) => {
  expect(validateBlockMinutes(minutes)).toBe('A block lasts from 5 minutes to 12 hours');
});
