import { getAlertPlaces, getRecentAlerts } from './arrivalAlerts';
import { createPlace } from './places';

function isCoolingDown(firedAt, now) {
  return getRecentAlerts([{ id: 'log', placeId: 'work', firedAt }], Date.parse(now)).length === 1;
}

test('only pinned places with the alert on are monitored', () => {
  const pin = { latitude: 0, longitude: 0 };
  const places = [
    createPlace({ id: 'work', name: 'Work', ...pin, arrivalAlert: true }),
    createPlace({ id: 'home', name: 'Home', ...pin }),
    createPlace({ id: 'gym', name: 'Gym', arrivalAlert: true }),
  ];

  expect(getAlertPlaces(places).map(({ id }) => id)).toEqual(['work']);
});

test('the cooldown ends after exactly 30 minutes', () => {
  expect(isCoolingDown('2027-03-11T09:00:00.000Z', '2027-03-11T09:29:59.999Z')).toBe(true);
  expect(isCoolingDown('2027-03-11T09:00:00.000Z', '2027-03-11T09:30:00.000Z')).toBe(false);
});

test('the change to summer time does not end a cooldown', () => {
  expect(isCoolingDown('2027-03-28T01:50+01:00', '2027-03-28T03:10+02:00')).toBe(true);
});

test('setting the clock back a day does not silence alerts for that day', () => {
  expect(isCoolingDown('2027-03-12T09:00:00.000Z', '2027-03-11T09:00:00.000Z')).toBe(false);
});
