import type {
  Permission,
  PermissionGateway,
  PermissionName,
} from '../../src/services/PermissionGateway';
import type { FakeDevice } from './FakeDevice';

/** A denial is permanent, as on iOS, unless an answer to the next prompt has been set. */
export class FakePermissionGateway implements PermissionGateway {
  constructor(private readonly device: FakeDevice) {}

  async getPermission(name: PermissionName): Promise<Permission> {
    const { permissions, permissionResponses, isLocationApproximate } = this.device.state;
    const status = permissions[name] ?? 'undetermined';
    return {
      status,
      canAskAgain: status !== 'denied' || permissionResponses[name] !== undefined,
      isApproximate: name === 'location' && status === 'granted' && isLocationApproximate,
    };
  }

  async requestPermission(name: PermissionName): Promise<Permission> {
    const { status, canAskAgain } = await this.getPermission(name);
    const { permissions, permissionResponses, requestedPermissions } = this.device.state;
    this.device.update({ requestedPermissions: [...requestedPermissions, name] });
    if (status !== 'granted' && canAskAgain) {
      this.device.update({
        permissions: { ...permissions, [name]: permissionResponses[name] ?? 'granted' },
        permissionResponses: { ...permissionResponses, [name]: undefined },
      });
    }
    return this.getPermission(name);
  }

  async openSystemSettings(): Promise<void> {
    this.device.update({ systemSettingsOpenCount: this.device.state.systemSettingsOpenCount + 1 });
  }
}
