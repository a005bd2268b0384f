import { MAX_MONITORED_REGIONS } from '../../src/domain/limits';
import type { PinnedPlace } from '../../src/domain/types';
import type { AlertGateway, ArrivalAlert } from '../../src/services/AlertGateway';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeDevice } from './FakeDevice';

type PlaceHandler = (placeId: string) => Promise<void>;

export class FakeAlertGateway implements AlertGateway {
  private entryHandler: PlaceHandler | null = null;
  private tapHandler: PlaceHandler | null = null;
  private deliverLaunchTap: ((handler: PlaceHandler) => void) | null = null;

  constructor(private readonly device: FakeDevice) {}

  async registerRegions(places: readonly PinnedPlace[]): Promise<void> {
    await this.device.applyFault('alerts');
    if (places.length > MAX_MONITORED_REGIONS) {
      throw new Error(`${places.length} regions exceed the limit of ${MAX_MONITORED_REGIONS}`);
    }
    this.device.update({ monitoredPlaceIds: places.map((place) => place.id) });
  }

  async clearRegions(): Promise<void> {
    this.device.update({ monitoredPlaceIds: [] });
  }

  async post(alert: ArrivalAlert): Promise<void> {
    this.device.update({ postedNotifications: [...this.device.state.postedNotifications, alert] });
  }

  async clearNotifications(): Promise<void> {
    this.device.update({ postedNotifications: [] });
  }

  onRegionEntry(handler: PlaceHandler): Unsubscribe {
    this.entryHandler = handler;
    return () => {
      this.entryHandler = null;
    };
  }

  onNotificationTap(handler: PlaceHandler): Unsubscribe {
    this.tapHandler = handler;
    this.deliverLaunchTap?.(handler);
    this.deliverLaunchTap = null;
    return () => {
      this.tapHandler = null;
    };
  }

  async simulateRegionEntry(placeId: string): Promise<void> {
    await this.entryHandler?.(placeId);
  }

  /** A tap before the app has subscribed waits for it, like the tap that launches the app. */
  async simulateNotificationTap(placeId: string): Promise<void> {
    const handler =
      this.tapHandler ??
      (await new Promise<PlaceHandler>((resolve) => {
        this.deliverLaunchTap = resolve;
      }));
    await handler(placeId);
  }
}
