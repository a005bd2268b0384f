import { getCalendars } from 'expo-localization';
import { expoLocaleSource } from './expoLocaleSource';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
])("the device's first weekday %i has the index %i", (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: false }]);
  expect(expoLocaleSource.getLocalePreferences()).toEqual({
    firstWeekday: expectedIndex,
    uses24HourClock: false,
  });
});

test('unknown preferences default to Monday and 24 hours', () => {
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);
  expect(expoLocaleSource.getLocalePreferences()).toEqual({
    firstWeekday: 1,
    uses24HourClock: true,
  });
});

test("the time zone is the device's, not that of Date", () => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  expect(expoLocaleSource.getTimeZone()).toBe('Asia/Tokyo');
});
