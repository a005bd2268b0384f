import type { PinnedPlace } from '../domain/types';
import type { Unsubscribe } from './Unsubscribe';

export interface ArrivalAlert {
  title: string;
  body: string;
  placeId: string;
}

export interface AlertGateway {
  /**
   * Replaces the monitored regions with `places`; an empty list clears them. Rejects when `places`
   * exceeds `MAX_MONITORED_REGIONS` or the device cannot monitor regions.
   */
  registerRegions(places: readonly PinnedPlace[]): Promise<void>;
  /** Succeeds with nothing registered and with no permission. */
  clearRegions(): Promise<void>;
  post(alert: ArrivalAlert): Promise<void>;
  /** Removes pending and delivered notifications. */
  clearNotifications(): Promise<void>;
  /** Reports real arrivals only. A background launch stays alive until `handler` settles. */
  onRegionEntry(handler: (placeId: string) => Promise<void>): Unsubscribe;
  /** Reports each tap once, including the tap that launched the app. */
  onNotificationTap(handler: (placeId: string) => Promise<void>): Unsubscribe;
}
