import { createWorkdayScenario } from '../../dev/scenarios/workday';
import { NOW_MS } from '../AppDriver';

// The scenarios hold local times, which must be those of the browser's time zone.
process.env.TZ = 'Europe/Berlin';

const WORKDAY = createWorkdayScenario(NOW_MS);

export const LONG_TITLE =
  'Collect the signed forms from every department and compare them with last year '
    .repeat(3)
    .slice(0, 199) + '.';
export const LONG_PLACE_NAME = 'Northern Regional Distribution Warehouse';

/** The workday scenario, with `changes` merged into its settings, context and device. */
export function createWorkday(changes = {}) {
  return {
    ...WORKDAY,
    ...changes,
    settings: { ...WORKDAY.settings, ...changes.settings },
    contextState: { ...WORKDAY.contextState, ...changes.contextState },
    device: { ...WORKDAY.device, ...changes.device },
  };
}

/** 25 places, 20 of them with alerts, and text of the maximum length. */
export function createCrowdedScenario() {
  const branches = Array.from({ length: 22 }, (_, index) => ({
    id: `branch-${index + 1}`,
    name: `Branch ${index + 1}`,
    latitude: 50 + index / 10,
    longitude: 10,
    arrivalAlert: index < 20,
  }));
  return {
    places: [
      { id: 'warehouse', name: LONG_PLACE_NAME, icon: 'shop', latitude: 52.52, longitude: 13.405 },
      ...branches,
      { name: 'Online' },
      { name: 'Anywhere' },
    ],
    tasks: [
      {
        title: LONG_TITLE,
        notes: `${LONG_TITLE}\n`.repeat(6),
        placeId: 'warehouse',
        dueAt: '2027-03-11T16:00',
      },
      {
        title: LONG_TITLE.toUpperCase().replaceAll(' ', '_'),
        placeId: 'warehouse',
        startAt: '2028-01-20T09:00',
      },
      ...branches.map(({ id, name }) => ({
        title: `Count the stock at ${name}`,
        placeId: id,
        dueAt: '2027-03-09',
      })),
    ],
    settings: { alertsEnabled: true },
    device: { locale: { uses24HourClock: false, firstWeekday: 0 } },
  };
}
