import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastRequest {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Replaces the current toast; null hides it. */
export type ShowToast = (toast: ToastRequest | null) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
