import { PERMISSION_NAMES } from './PermissionGateway';
import type { Permission, PermissionGateway, PermissionName } from './PermissionGateway';

export type Permissions = Partial<Record<PermissionName, Permission>>;

/** Reads every permission without prompting. One that cannot be read is left out. */
export async function readPermissions(gateway: PermissionGateway): Promise<Permissions> {
  const permissions: Permissions = {};
  await Promise.allSettled(
    PERMISSION_NAMES.map(async (name) => {
      permissions[name] = await gateway.getPermission(name);
    }),
  );
  return permissions;
}
