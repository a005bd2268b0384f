import { getCalendars, Weekday } from 'expo-localization';
import type { LocalePreferences } from '../domain/types';
import type { LocaleSource } from '../services/LocaleSource';

const WEEKDAY_INDEXES: Record<Weekday, LocalePreferences['firstWeekday']> = {
  [Weekday.SUNDAY]: 0,
  [Weekday.MONDAY]: 1,
  [Weekday.TUESDAY]: 2,
  [Weekday.WEDNESDAY]: 3,
  [Weekday.THURSDAY]: 4,
  [Weekday.FRIDAY]: 5,
  [Weekday.SATURDAY]: 6,
};

export const expoLocaleSource: LocaleSource = {
  getLocalePreferences() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      uses24HourClock: uses24hourClock ?? true,
      firstWeekday: WEEKDAY_INDEXES[firstWeekday ?? Weekday.MONDAY],
    };
  },

  getTimeZone: () => getCalendars()[0].timeZone,
};
