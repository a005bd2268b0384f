import { createContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { ShowToastContext } from '../../hooks/useToast';
import type { ToastRequest } from '../../hooks/useToast';

const TOAST_DURATION_MS = 6000;

export const CurrentToastContext = createContext<ToastRequest | null>(null);

/** Holds the one current toast, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { appHost } = useServices();
  const [toast, setToast] = useState<ToastRequest | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    const { message, action } = toast;
    appHost.announceMessage(action ? `${message}. ${action.label} is available.` : message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appHost, toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
