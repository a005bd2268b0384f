import type { Scenario } from './buildScenario';
import { createRelativeDate } from './relativeDate';

const WORK_COORDINATE = { latitude: 52.5076, longitude: 13.3904 };

export function createWorkdayScenario(nowMs: number): Scenario {
  const getDate = (dayOffset: number, time?: string) => createRelativeDate(nowMs, dayOffset, time);
  const createEvent = (
    calendarId: string,
    title: string,
    dayOffset: number,
    from: string,
    to: string,
  ) => ({
    calendarId,
    title,
    start: getDate(dayOffset, from),
    end: getDate(dayOffset, to),
  });

  return {
    places: [
      { name: 'Home', latitude: 52.5386, longitude: 13.4244, arrivalAlert: true },
      { name: 'Work', ...WORK_COORDINATE, radiusM: 200, arrivalAlert: true },
      { name: 'Errands' },
      { name: 'Online' },
      { name: 'Anywhere' },
    ],
    tasks: [
      { title: 'Send the signed lease', placeId: 'online', dueAt: getDate(-1) },
      {
        title: 'Review the Q2 budget',
        notes: 'Check travel and contractor costs against last quarter.',
        placeId: 'work',
        dueAt: getDate(0, '16:00'),
      },
      { title: 'Call the dentist', dueAt: getDate(2) },
      { title: 'Print the workshop handouts', placeId: 'work' },
      {
        title: 'Draft the hiring plan',
        placeId: 'work',
        scheduledStart: getDate(0, '14:00'),
        scheduledMinutes: 90,
      },
      { title: 'Water the balcony plants', placeId: 'home', dueAt: getDate(0) },
      { title: 'Fix the wobbly shelf', placeId: 'home' },
      { title: 'Return the library books', placeId: 'errands', dueAt: getDate(5, '17:00') },
      { title: 'Take out recycling', placeId: 'home', startAt: getDate(0, '19:00') },
      { title: 'Pick up the parcel', placeId: 'errands', startAt: getDate(2, '09:00') },
      { title: 'Book the train', placeId: 'online', startAt: getDate(4, '09:00') },
      {
        title: 'Submit the expense report',
        placeId: 'work',
        startAt: getDate(1),
        dueAt: getDate(1, '12:00'),
      },
      { title: 'Find a piano teacher' },
      { title: 'Renew the passport' },
      { title: 'Back up the photo library' },
      {
        title: 'Pay the rent',
        placeId: 'online',
        status: 'done',
        completedAt: getDate(-1, '08:15'),
      },
      {
        title: 'Descale the kettle',
        placeId: 'home',
        status: 'done',
        completedAt: getDate(-3, '18:40'),
      },
      { title: 'File the tax return', status: 'done', completedAt: getDate(-45, '20:05') },
    ],
    contextState: { lastAutoPlaceId: 'work' },
    settings: {
      presetId: 'work',
      locationEnabled: true,
      alertsEnabled: true,
      calendarEnabled: true,
    },
    device: {
      location: WORK_COORDINATE,
      calendars: [
        { id: 'team', title: 'Team', color: '#7C5CD6' },
        { id: 'personal', title: 'Personal', color: '#E0558F' },
        { id: 'holidays', title: 'Holidays', color: '#2E9E63' },
      ],
      events: [
        createEvent('team', 'Team stand-up', 0, '09:30', '09:45'),
        {
          ...createEvent('team', 'Design review', 0, '12:00', '13:00'),
          location: 'Room 4.2',
          notes: 'Walk through the new checkout flow.',
        },
        createEvent('team', 'Quarterly planning', 4, '10:00', '12:00'),
        createEvent('team', 'Retrospective', 7, '15:00', '16:00'),
        createEvent('personal', 'Choir practice', -3, '19:00', '21:00'),
        createEvent('personal', 'Choir practice', 11, '19:00', '21:00'),
        { calendarId: 'holidays', title: 'Long weekend', start: getDate(15), end: getDate(18) },
      ],
      reminders: [
        { title: 'Buy stamps' },
        { title: 'Order printer ink', dueAt: getDate(3) },
        { title: 'Confirm the hotel booking', dueAt: getDate(1, '18:00') },
      ],
    },
  };
}
