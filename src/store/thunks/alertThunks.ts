import { v4 as createUuid } from 'uuid';
import { getAlertPlaces, getRecentAlerts } from '../../domain/arrivalAlerts';
import { toInstant } from '../../domain/dates';
import { findPlaceById } from '../../domain/places';
import { formatAvailableHere } from '../../domain/taskLabels';
import { countTasksAvailableAt } from '../../domain/taskRules';
import type { PinnedPlace } from '../../domain/types';
import type { ArrivalAlert } from '../../services/AlertGateway';
import { withTimeout } from '../../services/withTimeout';
import type { RootState } from '../rootReducer';
import { selectOpenTasks } from '../selectors/taskSelectors';
import { alertLogged, alertRetracted } from '../slices/alertLogSlice';
import { featureLost } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { overrideCurrentPlace } from './contextThunks';

function selectMonitoredPlaces(state: RootState): PinnedPlace[] {
  return state.settings.alertsEnabled ? getAlertPlaces(state.places) : [];
}

function createArrivalAlert(state: RootState, placeId: string, nowMs: number): ArrivalAlert | null {
  const place = findPlaceById(selectMonitoredPlaces(state), placeId);
  const isCoolingDown = getRecentAlerts(state.alertLog, nowMs).some(
    (entry) => entry.placeId === placeId,
  );
  if (!place || isCoolingDown) return null;
  const { places, device } = state;
  const openTasks = selectOpenTasks(state);
  const taskCount = countTasksAvailableAt(place, openTasks, places, device.isOnline, nowMs);
  if (taskCount === 0) return null;
  return { title: `At ${place.name}`, body: formatAvailableHere(taskCount), placeId };
}

/**
 * Makes the registered regions equal the monitored places. A failure switches alerts off.
 * Never rejects: whatever is left undone is repeated on the next resume.
 */
export function syncRegions(): AppThunk {
  return async (dispatch, getState, { services: { alertGateway }, commitChange }) => {
    const places = selectMonitoredPlaces(getState());
    if (places.length > 0) {
      try {
        return await withTimeout(alertGateway.registerRegions(places));
      } catch {
        dispatch(featureLost({ feature: 'alerts', blocker: 'regionRegistration' }));
        await commitChange(() => [settingsChanged({ alertsEnabled: false })]).catch(
          () => undefined,
        );
      }
    }
    await withTimeout(alertGateway.clearRegions()).catch(() => undefined);
  };
}

/** The cooldown is stored before the alert is posted, so concurrent arrivals post once. */
export function postArrivalAlert(placeId: string): AppThunk {
  return async (_dispatch, _getState, { services, commitChange }) => {
    const id = createUuid();
    let alert: ArrivalAlert | null = null;
    await commitChange((state) => {
      const nowMs = services.clock.getNowMs();
      alert = createArrivalAlert(state, placeId, nowMs);
      return alert ? [alertLogged({ id, placeId, firedAt: toInstant(nowMs) })] : [];
    });
    if (!alert) return;
    await services.alertGateway.post(alert).catch(() => commitChange(() => [alertRetracted(id)]));
  };
}

/** Makes the place of a tapped alert current. Resolves to false when it has been deleted. */
export function openArrivalAlert(placeId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { places, settings } = getState();
    if (!findPlaceById(places, placeId)) return false;
    await dispatch(overrideCurrentPlace(placeId, settings.locationEnabled ? 'hour' : 'indefinite'));
    return true;
  };
}
