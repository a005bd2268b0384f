import { useServices } from './useServices';

/** The banner action that opens the app's page in system settings. */
export function useSystemSettingsAction(): { label: string; onPress: () => void } {
  const { permissionGateway } = useServices();
  return { label: 'Open settings', onPress: () => void permissionGateway.openSystemSettings() };
}
