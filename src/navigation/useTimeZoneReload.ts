import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { reloadApp } from '../store/thunks/deviceThunks';

/**
 * Hermes keeps the time zone that it started with, so a new zone needs a reload. It waits until the
 * calling screen is focused, when no editor is open above it.
 */
export function useTimeZoneReload(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasTimeZoneChanged = useAppSelector(
    ({ device }) => device.timeZone !== device.launchTimeZone,
  );

  useEffect(() => {
    if (hasTimeZoneChanged && isFocused) void dispatch(reloadApp());
  }, [dispatch, hasTimeZoneChanged, isFocused]);
}
