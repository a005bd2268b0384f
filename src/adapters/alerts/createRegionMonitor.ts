import type { PinnedPlace } from '../../domain/types';
import type { AlertGateway } from '../../services/AlertGateway';
import type { Clock } from '../../services/Clock';
import { createSerialQueue } from '../../services/createSerialQueue';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { getCachedFix } from '../expoLocationSource';
import {
  defineGeofencingTask,
  startGeofencing,
  stopGeofencing,
  type RegionEvent,
} from './geofencing';
import {
  createRegionState,
  findRegionState,
  readRegionStates,
  removeRegionStates,
  wasOutside,
  writeRegionStates,
} from './regionStates';

type RegionMonitor = Pick<AlertGateway, 'registerRegions' | 'clearRegions' | 'onRegionEntry'>;

/** Defines the geofencing task, so it must be called while the entry module loads. */
export function createRegionMonitor(store: KeyValueStore, clock: Clock): RegionMonitor {
  const entryHandlers = new Set<(placeId: string) => Promise<void>>();
  // The queues are separate so that registration never waits for an entry handler, which may
  // itself be waiting for the code that called `registerRegions`.
  const enqueueStateChange = createSerialQueue();
  const enqueueArrival = createSerialQueue();

  async function clearRegions(): Promise<void> {
    await stopGeofencing();
    await removeRegionStates(store);
  }

  async function replaceRegions(places: readonly PinnedPlace[]): Promise<void> {
    if (places.length === 0) return clearRegions();

    // The events that this triggers are queued until the states below are stored.
    await startGeofencing(places);
    const [storedStates, fix] = await Promise.all([readRegionStates(store), getCachedFix()]);
    const states = places.map(
      (place) =>
        findRegionState(storedStates, place) ?? createRegionState(place, fix, clock.getNowMs()),
    );
    await writeRegionStates(store, states);
  }

  /** Stores the event's presence, and returns whether the event is a real arrival. */
  async function recordEvent({ placeId, presence }: RegionEvent): Promise<boolean> {
    const states = await readRegionStates(store);
    const previousState = states.find((state) => state.placeId === placeId);
    if (!previousState || previousState.presence === presence) return false;

    await writeRegionStates(
      store,
      states.map((state) => (state === previousState ? { ...state, presence } : state)),
    );
    return presence === 'inside' && wasOutside(previousState, clock.getNowMs());
  }

  async function reportArrival(placeId: string): Promise<void> {
    for (const handler of entryHandlers) await handler(placeId);
  }

  defineGeofencingTask(async (event) => {
    const isArrival = await enqueueStateChange(() => recordEvent(event));
    if (isArrival) await enqueueArrival(() => reportArrival(event.placeId));
  });

  return {
    registerRegions: (places) => enqueueStateChange(() => replaceRegions(places)),
    clearRegions: () => enqueueStateChange(clearRegions),
    onRegionEntry(handler) {
      entryHandlers.add(handler);
      return () => entryHandlers.delete(handler);
    },
  };
}
