import type { LocalePreferences } from '../domain/types';

export interface LocaleSource {
  getLocalePreferences(): LocalePreferences;
  /** The device's current IANA zone, which can differ from the zone that `Date` started with. */
  getTimeZone(): string | null;
}
