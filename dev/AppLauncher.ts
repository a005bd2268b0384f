import { createAppRuntime } from '../src/runtime';
import type { AppRuntime } from '../src/runtime';
import type { FileGateway } from '../src/services/FileGateway';
import type { KeyValueStore } from '../src/services/KeyValueStore';
import type { Unsubscribe } from '../src/services/Unsubscribe';
import { createFakeServices } from './fakes/createFakeServices';
import type { FakeServices } from './fakes/createFakeServices';
import type { FakeDevice } from './fakes/FakeDevice';
import { FakePinMap } from './fakes/FakePinMap';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { withStorageFaults } from './fakes/withStorageFaults';

/** One run of the app, from launch to restart. */
export interface AppProcess {
  id: number;
  services: FakeServices;
  runtime: AppRuntime;
}

/** Starts and stops the app on a fake device. The browser preview and the screen tests share it. */
export class AppLauncher {
  process: AppProcess | null = null;
  private launchCount = 0;
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly device: FakeDevice,
    readonly keyValueStore: KeyValueStore,
    private readonly fileGateway?: FileGateway,
  ) {}

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Resolves once the store has opened, or has failed to open. */
  async startApp(): Promise<void> {
    const { device } = this;
    const id = ++this.launchCount;
    // A stopped process must not write over the data of its successor.
    const keyValueStore = withStorageFaults(this.keyValueStore, () =>
      this.process?.id === id ? null : 'write',
    );
    const services = createFakeServices(device, keyValueStore, () => this.restartApp());
    const runtime = createAppRuntime({
      ...services,
      fileGateway: this.fileGateway ?? services.fileGateway,
      views: {
        TimePicker: FakeTimePicker,
        get PinMap() {
          return device.state.serviceFaults.map ? null : FakePinMap;
        },
      },
    });
    this.setProcess({ id, services, runtime });
    await runtime.openStore().catch(() => undefined);
  }

  /** Lets queued changes finish, then unmounts the app. */
  async stopApp(): Promise<void> {
    const store = await this.process?.runtime.openStore().catch(() => undefined);
    await store?.dispatch((_dispatch, _getState, { commitChange }) => commitChange(() => []));
    this.setProcess(null);
  }

  async restartApp(): Promise<void> {
    await this.stopApp();
    await this.startApp();
  }

  private setProcess(process: AppProcess | null): void {
    this.process = process;
    for (const listener of this.listeners) listener();
  }
}
