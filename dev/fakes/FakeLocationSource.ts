import type { LocationFix } from '../../src/domain/types';
import type { LocationSource } from '../../src/services/LocationSource';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeDevice } from './FakeDevice';

export class FakeLocationSource implements LocationSource {
  constructor(private readonly device: FakeDevice) {}

  async getCurrentFix(): Promise<LocationFix> {
    await this.device.applyFault('location');
    const { location, permissions } = this.device.state;
    if (permissions.location !== 'granted') throw new Error('Location permission is not granted');
    if (!location) throw new Error('The device has no location fix');
    return location;
  }

  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
    return this.device.watchField('location', (location) => {
      if (location && !this.device.state.serviceFaults.location) listener(location);
    });
  }
}
