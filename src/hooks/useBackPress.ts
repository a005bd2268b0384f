import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Handles Android's back button while the component is mounted. */
export function useBackPress(onBackPress: () => void): void {
  const { appHost } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => appHost.onBackPress(() => handleBackPress()), [appHost]);
}
