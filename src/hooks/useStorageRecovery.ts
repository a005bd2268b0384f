import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import {
  eraseStoredRows,
  replaceStoredRows,
  shareStoredRows,
} from '../store/backup/storageRecovery';
import { useAsyncAction } from './useAsyncAction';
import { useChooseBackup } from './useChooseBackup';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

type RecoveryAction = 'restore' | 'share' | 'erase';

interface StorageRecovery {
  runningAction: RecoveryAction | null;
  errorMessage: string | null;
  startAction: (action: RecoveryAction) => void;
}

/**
 * The recovery actions for unreadable data. Those that write reload the app afterwards, because an arrival
 * may meanwhile have opened a store on the replaced rows.
 */
export function useStorageRecovery(): StorageRecovery {
  const services = useServices();
  const showDialog = useDialog();
  const chooseBackup = useChooseBackup();
  const { isRunning, outcome, runAction } = useAsyncAction();
  const [latestAction, setLatestAction] = useState<RecoveryAction | null>(null);

  async function confirmRestore(): Promise<void> {
    const backup = await chooseBackup("the data that couldn't be opened");
    if (!backup) return;
    await replaceStoredRows(backup, services);
    await services.appHost.reloadApp();
  }

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: 'Erase and start over?',
      message:
        "Every task, place and setting will be erased from this phone. This can't be undone. To keep a copy, share the stored data first.",
      confirmLabel: 'Erase everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await eraseStoredRows(services);
    await services.appHost.reloadApp();
  }

  const actions: Record<RecoveryAction, () => Promise<void>> = {
    restore: confirmRestore,
    share: () => shareStoredRows(services),
    erase: confirmErasure,
  };

  function startAction(action: RecoveryAction): void {
    if (isRunning) return;
    setLatestAction(action);
    void runAction(() => actions[action]().then(() => null));
  }

  return {
    runningAction: isRunning ? latestAction : null,
    errorMessage: outcome?.message ?? null,
    startAction,
  };
}
