import { useEffect } from 'react';
import { useServices } from './useServices';

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { appHost } = useServices();
  useEffect(() => {
    if (message) appHost.announceMessage(message);
  }, [appHost, message]);
}
