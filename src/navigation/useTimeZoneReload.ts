import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';

/**
 * Hermes keeps the time zone that it started with, so a new zone needs a reload. It waits until the
 * calling screen is focused, when no editor is open above it.
 */
export function useTimeZoneReload(): void {
  const { appHost } = useServices();
  const isFocused = useIsFocused();
  const hasTimeZoneChanged = useAppSelector(
    ({ device }) => device.timeZone !== device.launchTimeZone,
  );

  useEffect(() => {
    if (hasTimeZoneChanged && isFocused) void appHost.reloadApp();
  }, [appHost, hasTimeZoneChanged, isFocused]);
}
