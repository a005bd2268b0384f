import type { PermissionName } from '../../services/PermissionGateway';
import { permissionsRead } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

/**
 * Resolves to whether the permission is granted, prompting when it is not. After a permanent denial
 * no prompt is possible, so system settings open instead.
 */
export function obtainPermission(name: PermissionName): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { permissionGateway } }) => {
    let permission = await permissionGateway.getPermission(name);
    if (permission.status !== 'granted') {
      if (permission.canAskAgain) permission = await permissionGateway.requestPermission(name);
      else await permissionGateway.openSystemSettings();
    }
    dispatch(permissionsRead({ [name]: permission }));
    return permission.status === 'granted';
  };
}
