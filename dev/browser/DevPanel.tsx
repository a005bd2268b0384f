import { useEffect, useState, useSyncExternalStore } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { isPinned } from '../../src/domain/geometry';
import type { Place } from '../../src/domain/types';
import { PERMISSION_NAMES } from '../../src/services/PermissionGateway';
import type { AppLauncher } from '../AppLauncher';
import type { DevControls } from '../createDevControls';
import { NAMED_SCENARIOS } from '../scenarios/namedScenarios';

interface DevPanelProps {
  launcher: AppLauncher;
  controls: DevControls;
}

const OUT_OF_REGION_COORDINATE = { latitude: 48.137, longitude: 11.575 };
const CLOCK_STEPS = { '+10 min': 10, '+1 h': 60, '+1 day': 24 * 60 };
const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;
const SERVICE_FAULTS = [null, 'error', 'timeout'] as const;
const STORAGE_FAULTS = [null, 'read', 'write'] as const;
const FAULTY_SERVICES = ['location', 'calendar', 'alerts', 'map'] as const;

function useStoredPlaces(launcher: AppLauncher): Place[] {
  const process = useSyncExternalStore(launcher.subscribe, () => launcher.process);
  const [places, setPlaces] = useState<Place[]>([]);
  useEffect(() => {
    void process?.runtime.openStore().then(
      (store) => {
        setPlaces(store.getState().places);
        store.subscribe(() => setPlaces(store.getState().places));
      },
      () => setPlaces([]),
    );
  }, [process]);
  return places;
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value>({ label, options, value, onChange }: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={options.indexOf(value)}
        onChange={(event) => onChange(options[Number(event.target.value)] as Value)}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {String(option ?? 'none')}
          </option>
        ))}
      </select>
    </label>
  );
}

export function DevPanel({ launcher, controls }: DevPanelProps): ReactElement {
  const { device } = launcher;
  const state = useSyncExternalStore(
    (listener) => device.subscribe(listener),
    () => device.state,
  );
  const pinnedPlaces = useStoredPlaces(launcher).filter(isPinned);

  async function simulateArrival({ id, latitude, longitude }: (typeof pinnedPlaces)[number]) {
    await controls.setLocation({ latitude, longitude });
    await controls.simulateRegionEntry(id);
  }

  return (
    <aside className="dev-panel" aria-label="Fake device">
      <Group title="Load">
        {Object.entries(NAMED_SCENARIOS).map(([name, createScenario]) => (
          <button key={name} onClick={() => controls.loadScenario(createScenario(Date.now()))}>
            {name}
          </button>
        ))}
        <button onClick={controls.reinstallApp}>fresh install</button>
        <button onClick={controls.restartApp}>restart</button>
      </Group>
      <Group title={`Clock (${state.clockOffsetMs / 60_000} min ahead)`}>
        {Object.entries(CLOCK_STEPS).map(([label, minutes]) => (
          <button key={label} onClick={() => controls.advanceClock(minutes)}>
            {label}
          </button>
        ))}
        <button onClick={() => device.update({ clockOffsetMs: 0 })}>reset</button>
      </Group>
      <Group title="Position and network">
        {pinnedPlaces.map((place) => (
          <button key={place.id} onClick={() => simulateArrival(place)}>
            arrive at {place.name}
          </button>
        ))}
        <button onClick={() => controls.setLocation(OUT_OF_REGION_COORDINATE)}>leave</button>
        <button onClick={() => controls.setNetworkReachability(!state.isOnline)}>
          {state.isOnline ? 'disconnect' : 'connect'}
        </button>
      </Group>
      <Group title="Permissions">
        {PERMISSION_NAMES.map((name) => (
          <Select
            key={name}
            label={name}
            options={PERMISSION_STATUSES}
            value={state.permissions[name] ?? 'undetermined'}
            onChange={(status) => controls.setPermission(name, status)}
          />
        ))}
      </Group>
      <Group title="Faults">
        {FAULTY_SERVICES.map((name) => (
          <Select
            key={name}
            label={name}
            options={SERVICE_FAULTS}
            value={state.serviceFaults[name] ?? null}
            onChange={(fault) => controls.setServiceFault(name, fault)}
          />
        ))}
        <Select
          label="storage"
          options={STORAGE_FAULTS}
          value={state.storageFault}
          onChange={controls.setStorageFault}
        />
      </Group>
      <Group title={`Notifications (${state.postedNotifications.length})`}>
        {state.postedNotifications.map(({ title, body, placeId }, index) => (
          <button key={index} onClick={() => controls.simulateNotificationTap(placeId)}>
            {title}: {body}
          </button>
        ))}
      </Group>
    </aside>
  );
}
