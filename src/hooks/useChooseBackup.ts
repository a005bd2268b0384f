import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { Backup } from '../domain/backup/backupFormat';
import { formatBackupSummary } from '../domain/backup/backupLabels';
import { pickBackup } from '../store/backup/pickBackup';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

/**
 * Picks and validates a file, then asks whether to restore it. Resolves to null when the user backs
 * out. `replacedData` describes what the restore overwrites, and is null when there is nothing.
 */
type ChooseBackup = (replacedData: string | null) => Promise<Backup | null>;

export function useChooseBackup(): ChooseBackup {
  const { fileGateway } = useServices();
  const showDialog = useDialog();
  return async (replacedData) => {
    const backup = await pickBackup(fileGateway);
    if (!backup) return null;
    const effect =
      replacedData === null
        ? 'There is nothing on this phone to replace.'
        : `It will replace ${replacedData} on this phone. This can't be undone.`;
    const isConfirmed = await showDialog({
      icon: ArchiveRestore,
      title: 'Restore this backup?',
      message: `${formatBackupSummary(backup)} ${effect}`,
      confirmLabel: 'Restore',
      isDestructive: replacedData !== null,
    });
    return isConfirmed ? backup : null;
  };
}
