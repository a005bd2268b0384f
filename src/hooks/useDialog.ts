import type { LucideIcon } from 'lucide-react-native';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface DialogRequest {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null makes the dialog a notice with one button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms. */
export type ShowDialog = (dialog: DialogRequest) => Promise<boolean>;

export const ShowDialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(ShowDialogContext, 'ShowDialogContext');
}
