import { getDayKey, isAllDay, toInstant } from '../../src/domain/dates';
import { createInitialData } from '../../src/domain/initialData';
import { createPlace, getAnywherePlace } from '../../src/domain/places';
import { createPresetPlaces } from '../../src/domain/presets';
import { createTask } from '../../src/domain/tasks';
import type {
  AlertLog,
  AppData,
  CalendarEvent,
  ContextState,
  Coordinate,
  DateValue,
  DeviceCalendar,
  LocationFix,
  Place,
  Reminder,
  Settings,
  Task,
} from '../../src/domain/types';
import {
  FEATURE_PERMISSIONS,
  FEATURE_SETTINGS,
  FEATURES,
} from '../../src/store/featureRequirements';
import { DEFAULT_DEVICE_STATE } from '../fakes/FakeDevice';
import type { FakeDeviceState } from '../fakes/FakeDevice';

type Sparse<Entity, RequiredField extends keyof Entity> = Partial<Entity> &
  Pick<Entity, RequiredField>;

type ScenarioDevice = Partial<Omit<FakeDeviceState, 'location' | 'events' | 'reminders'>> & {
  location?: (Coordinate & Partial<LocationFix>) | null;
  events?: Sparse<CalendarEvent, 'start'>[];
  reminders?: Partial<Reminder>[];
};

/** Stored data and device state. Omitted fields take defaults. */
export interface Scenario {
  places?: Sparse<Place, 'name'>[];
  tasks?: Sparse<Task, 'title'>[];
  contextState?: Partial<ContextState>;
  settings?: Partial<Settings>;
  alertLog?: AlertLog[];
  device?: ScenarioDevice;
}

const PRESET_PLACES = (['work', 'study', 'daily'] as const).flatMap(createPresetPlaces);

function normalizeDate(value: DateValue, allDay?: boolean): DateValue {
  return allDay || isAllDay(value) ? getDayKey(value) : toInstant(Date.parse(value));
}

/** A place takes its defaults from the preset place of the same name or special kind. */
function buildPlaces(places: NonNullable<Scenario['places']>): Place[] {
  const builtPlaces = places.map((place, sortOrder) => {
    const presetPlace = PRESET_PLACES.find(
      ({ name, kind }) => name === place.name || (kind !== 'physical' && kind === place.kind),
    );
    return createPlace({ ...presetPlace, id: place.name.toLowerCase(), sortOrder, ...place });
  });
  if (builtPlaces.some((place) => place.kind === 'anywhere')) return builtPlaces;
  return [...builtPlaces, { ...getAnywherePlace(PRESET_PLACES), sortOrder: places.length }];
}

function buildTasks(tasks: NonNullable<Scenario['tasks']>, places: Place[], nowMs: number): Task[] {
  const anywherePlaceId = getAnywherePlace(places).id;
  return tasks.map(({ id, startAt, dueAt, scheduledStart, ...fields }, index) =>
    createTask(
      id ?? `task-${index + 1}`,
      {
        placeId: anywherePlaceId,
        startAt: startAt ? normalizeDate(startAt, fields.startAllDay) : null,
        dueAt: dueAt ? normalizeDate(dueAt, fields.dueAllDay) : null,
        scheduledStart: scheduledStart ? normalizeDate(scheduledStart) : null,
        scheduledMinutes: scheduledStart ? 60 : null,
        completedAt: fields.status === 'done' ? toInstant(nowMs) : null,
        ...fields,
      },
      // Creation times follow the list order.
      nowMs - tasks.length + index,
    ),
  );
}

/** An event with no calendar joins the first one, and an unknown calendar id adds a calendar. */
function buildCalendarData(device: ScenarioDevice): Pick<FakeDeviceState, 'calendars' | 'events'> {
  const calendars = [...(device.calendars ?? DEFAULT_DEVICE_STATE.calendars)];

  function findOrAddCalendar(id = calendars[0]?.id ?? 'personal'): DeviceCalendar {
    const calendar = calendars.find((other) => other.id === id) ?? { id, title: id, color: null };
    if (!calendars.includes(calendar)) calendars.push(calendar);
    return calendar;
  }

  const events = (device.events ?? []).map((event, index): CalendarEvent => {
    const calendar = findOrAddCalendar(event.calendarId);
    const start = normalizeDate(event.start, event.allDay);
    return {
      id: `event-${index + 1}`,
      title: '',
      location: '',
      notes: '',
      calendarId: calendar.id,
      calendarTitle: calendar.title,
      calendarColor: calendar.color,
      ...event,
      start,
      end: normalizeDate(event.end ?? start, event.allDay),
      allDay: isAllDay(start),
    };
  });
  return { calendars, events };
}

/** A feature that is switched on has its permissions, unless the scenario sets them. */
function buildDeviceState(device: ScenarioDevice, settings: Settings): FakeDeviceState {
  const { location = DEFAULT_DEVICE_STATE.location, reminders = [] } = device;
  const grantedPermissions = FEATURES.filter((feature) => settings[FEATURE_SETTINGS[feature]])
    .flatMap((feature) => FEATURE_PERMISSIONS[feature])
    .map((name) => [name, 'granted']);
  return {
    ...DEFAULT_DEVICE_STATE,
    ...device,
    ...buildCalendarData(device),
    location: location && { accuracyM: 20, ...location },
    permissions: { ...Object.fromEntries(grantedPermissions), ...device.permissions },
    reminders: reminders.map((reminder, index) => ({
      id: `reminder-${index + 1}`,
      title: '',
      notes: '',
      dueAt: null,
      ...reminder,
    })),
  };
}

export function buildScenario(
  scenario: Scenario,
  nowMs: number,
): { data: AppData; deviceState: FakeDeviceState } {
  const initialData = createInitialData();
  const places = buildPlaces(scenario.places ?? createPresetPlaces('work'));
  const settings: Settings = {
    ...initialData.settings,
    onboardingDone: true,
    locationEnabled: scenario.contextState?.mode === 'auto' || !!scenario.settings?.alertsEnabled,
    ...scenario.settings,
  };
  const deviceState = buildDeviceState(scenario.device ?? {}, settings);
  const isAutomatic = settings.locationEnabled && !scenario.contextState?.manualPlaceId;
  const firstPhysicalPlace = places.find((place) => place.kind === 'physical');

  return {
    deviceState,
    data: {
      places,
      tasks: buildTasks(scenario.tasks ?? [], places, nowMs),
      settings: {
        ...settings,
        calendarIds: scenario.settings?.calendarIds ?? deviceState.calendars.map(({ id }) => id),
      },
      contextState: {
        ...initialData.contextState,
        mode: isAutomatic ? 'auto' : 'manual',
        manualPlaceId: isAutomatic ? null : (firstPhysicalPlace?.id ?? null),
        ...scenario.contextState,
      },
      alertLog: scenario.alertLog ?? [],
    },
  };
}
