/** An instant as a UTC ISO string, such as `2027-03-11T09:00:00.000Z`. */
export type Instant = string;

/** A calendar date as `YYYY-MM-DD`. It names the same date in every time zone. */
export type DayKey = string;

/** A start, due or event boundary: an `Instant` when timed, a `DayKey` when all-day. */
export type DateValue = string;

export type DateField = 'startAt' | 'dueAt';

export interface Task {
  id: string;
  title: string;
  notes: string;
  status: 'open' | 'done';
  startAt: DateValue | null;
  startAllDay: boolean;
  dueAt: DateValue | null;
  dueAllDay: boolean;
  placeId: string;
  scheduledStart: Instant | null;
  scheduledMinutes: number | null;
  completedAt: Instant | null;
  sourceReminderId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export type TaskBucket =
  'available' | 'waiting_time' | 'waiting_place' | 'planning' | 'scheduled' | 'done';

type PlaceKind = 'physical' | 'online' | 'anywhere';

export const PLACE_ICONS = [
  'home',
  'work',
  'shop',
  'campus',
  'library',
  'gym',
  'pin',
  'online',
  'anywhere',
] as const;

export type PlaceIcon = (typeof PLACE_ICONS)[number];

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface Place {
  id: string;
  name: string;
  kind: PlaceKind;
  icon: PlaceIcon;
  latitude: number | null;
  longitude: number | null;
  radiusM: number;
  arrivalAlert: boolean;
  sortOrder: number;
}

export type PinnedPlace = Place & Coordinate;

export interface LocationFix extends Coordinate {
  /** Radius of uncertainty in meters, or null when the device does not report it. */
  accuracyM: number | null;
}

export interface ContextState {
  mode: 'auto' | 'manual';
  manualPlaceId: string | null;
  manualUntil: Instant | null;
  lastAutoPlaceId: string | null;
  lastFixAt: Instant | null;
}

export type PresetId = 'work' | 'study' | 'daily' | 'none';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  onboardingDone: boolean;
  presetId: PresetId;
  locationEnabled: boolean;
  alertsEnabled: boolean;
  calendarEnabled: boolean;
  remindersEnabled: boolean;
  calendarIds: string[];
  theme: ThemePreference;
  mapEnabled: boolean;
  lastBackupAt: Instant | null;
}

export interface AlertLog {
  id: string;
  placeId: string;
  firedAt: Instant;
}

/** Everything that the app stores. */
export interface AppData {
  tasks: Task[];
  places: Place[];
  contextState: ContextState;
  settings: Settings;
  alertLog: AlertLog[];
}

export interface DeviceCalendar {
  id: string;
  title: string;
  color: string | null;
}

export interface CalendarEvent {
  /** Unique per occurrence of a recurring event. */
  id: string;
  calendarId: string;
  /** Empty for an untitled event. */
  title: string;
  start: DateValue;
  /** The exclusive end instant of a timed event, or the last day of an all-day event. */
  end: DateValue;
  allDay: boolean;
  calendarColor: string | null;
  calendarTitle: string;
  location: string;
  notes: string;
}

export interface Reminder {
  id: string;
  title: string;
  notes: string;
  dueAt: DateValue | null;
}

export interface LocalePreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}
