import { resolveCurrentPlace } from '../../domain/currentPlace';
import type { AppData, ContextState, Settings } from '../../domain/types';
import type { CalendarSource } from '../../services/CalendarSource';
import { readPermissions } from '../../services/readPermissions';
import type { Services } from '../../services/Services';
import { withTimeout } from '../../services/withTimeout';
import { FEATURE_SETTINGS, FEATURES, findFeatureBlocker } from '../featureRequirements';

/** Calendar ids differ between phones. When none of the chosen ones exists, all are selected. */
async function adaptCalendarSettings(
  chosenIds: readonly string[],
  calendarSource: CalendarSource,
): Promise<Partial<Settings>> {
  const calendars = await withTimeout(calendarSource.listCalendars()).catch(() => null);
  if (!calendars) return { calendarEnabled: false };
  const deviceIds = calendars.map(({ id }) => id);
  const knownIds = chosenIds.filter((id) => deviceIds.includes(id));
  return { calendarIds: chosenIds.length > 0 && knownIds.length === 0 ? deviceIds : knownIds };
}

/** Keeps the current place as a manual one. Elsewhere becomes the first physical place. */
function createManualContext({ contextState, places }: AppData, nowMs: number): ContextState {
  const place =
    resolveCurrentPlace(contextState, places, true, nowMs).place ??
    places.find(({ kind }) => kind === 'physical');
  return { ...contextState, mode: 'manual', manualPlaceId: place?.id ?? null, manualUntil: null };
}

/** Switches off each feature of `data` whose permission this phone lacks. Never prompts. */
export async function adaptToDevice(data: AppData, services: Services): Promise<AppData> {
  const settings = { ...data.settings, onboardingDone: true };
  const permissions = await readPermissions(services.permissionGateway);
  for (const feature of FEATURES) {
    settings[FEATURE_SETTINGS[feature]] &&= findFeatureBlocker(feature, permissions) === null;
  }
  settings.alertsEnabled &&= settings.locationEnabled;
  const calendarSettings = settings.calendarEnabled
    ? await adaptCalendarSettings(settings.calendarIds, services.calendarSource)
    : {};
  const losesLocation = data.settings.locationEnabled && !settings.locationEnabled;
  return {
    ...data,
    settings: { ...settings, ...calendarSettings },
    contextState: losesLocation
      ? createManualContext(data, services.clock.getNowMs())
      : data.contextState,
  };
}
