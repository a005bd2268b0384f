import type { Scenario } from './buildScenario';
import { createRelativeDate } from './relativeDate';

export function createStudentScenario(nowMs: number): Scenario {
  const getDate = (dayOffset: number, time?: string) => createRelativeDate(nowMs, dayOffset, time);

  return {
    places: ['Home', 'Campus', 'Library', 'Online', 'Anywhere'].map((name) => ({ name })),
    tasks: [
      { title: 'Read chapter 7', placeId: 'library', dueAt: getDate(1) },
      { title: 'Scan the journal article', placeId: 'library' },
      { title: 'Hand in the lab report', placeId: 'campus', dueAt: getDate(0, '17:00') },
      { title: 'Register for the statistics exam', placeId: 'online', dueAt: getDate(3) },
      {
        title: 'Revise linear algebra',
        startAt: getDate(0),
        scheduledStart: getDate(0, '18:00'),
        scheduledMinutes: 120,
      },
      { title: 'Ask about the thesis topic', placeId: 'campus', startAt: getDate(2, '10:00') },
      { title: 'Do the laundry', placeId: 'home' },
      { title: 'Look for a summer internship' },
    ],
    contextState: { manualPlaceId: 'library' },
    settings: { presetId: 'study' },
  };
}
