import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { MAX_MONITORED_REGIONS } from '../../domain/limits';
import type { PinnedPlace } from '../../domain/types';
import { expoPermissionGateway } from '../expoPermissionGateway';
import type { Presence } from './regionStates';

// The system stores this name. Changing it drops the regions of installed apps until they open.
const TASK_NAME = 'hereabouts-geofencing';

interface GeofencingTaskData {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

export interface RegionEvent {
  placeId: string;
  presence: Exclude<Presence, 'unknown'>;
}

function toRegionEvent({ eventType, region }: GeofencingTaskData): RegionEvent | null {
  const placeId = region.identifier;
  if (!placeId) return null;
  if (eventType === Location.GeofencingEventType.Enter) return { placeId, presence: 'inside' };
  // iOS also sends EXIT when it can no longer determine the state of a region.
  const isExit =
    eventType === Location.GeofencingEventType.Exit &&
    region.state === Location.GeofencingRegionState.Outside;
  return isExit ? { placeId, presence: 'outside' } : null;
}

/** Call this while the entry module loads: an event for an undefined task unregisters the task. */
export function defineGeofencingTask(handleEvent: (event: RegionEvent) => Promise<void>): void {
  TaskManager.defineTask<GeofencingTaskData>(TASK_NAME, async ({ data, error }) => {
    // An error has no region. Registration on the next resume restores monitoring or fails visibly.
    if (error) return;
    const event = toRegionEvent(data);
    if (event) await handleEvent(event);
  });
}

/** Checks the conditions under which `startGeofencingAsync` resolves but monitors nothing. */
async function assertCanMonitor(regionCount: number): Promise<void> {
  if (regionCount > MAX_MONITORED_REGIONS) {
    throw new Error(`Cannot monitor ${regionCount} regions: the limit is ${MAX_MONITORED_REGIONS}`);
  }
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error('Cannot monitor regions: location services are disabled');
  }
  if ((await expoPermissionGateway.getPermission('location')).isApproximate) {
    throw new Error('Cannot monitor regions: location permission is approximate');
  }
}

/** Replaces all monitored regions. `places` must not be empty. */
export async function startGeofencing(places: readonly PinnedPlace[]): Promise<void> {
  await assertCanMonitor(places.length);
  await Location.startGeofencingAsync(
    TASK_NAME,
    places.map((place) => ({
      identifier: place.id,
      latitude: place.latitude,
      longitude: place.longitude,
      radius: place.radiusM,
      notifyOnEnter: true,
      notifyOnExit: true,
    })),
  );
}

/** Avoids `stopGeofencingAsync`, which rejects when not started and on Android without permission. */
export async function stopGeofencing(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    await TaskManager.unregisterTaskAsync(TASK_NAME);
  }
}
