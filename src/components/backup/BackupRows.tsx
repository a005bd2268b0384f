import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import {
  formatContents,
  formatLastBackup,
  formatRestoreResult,
} from '../../domain/backup/backupLabels';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { selectLabelContext } from '../../store/selectors/deviceSelectors';
import { saveBackup } from '../../store/thunks/backupThunks';
import { ActionRow } from '../settings/ActionRow';

export function SaveBackupRow(): ReactElement {
  const dispatch = useAppDispatch();
  const lastBackupAt = useAppSelector((state) => state.settings.lastBackupAt);
  const labelContext = useAppSelector(selectLabelContext);

  async function runSave(): Promise<string> {
    const { data } = await dispatch(saveBackup());
    // The share sheet does not report whether the user cancelled it.
    return `Backup ready with ${formatContents(data)}. It's kept only if you saved or sent it.`;
  }

  return (
    <ActionRow
      icon={Share}
      title="Save a backup"
      subtitle={formatLastBackup(lastBackupAt, labelContext)}
      progressLabel="Making the backup…"
      action={runSave}
    />
  );
}

export function RestoreBackupRow(): ReactElement {
  const restoreBackup = useRestoreBackup();

  async function runRestore(): Promise<string | null> {
    const result = await restoreBackup();
    return result && formatRestoreResult(result);
  }

  return (
    <ActionRow
      icon={ArchiveRestore}
      title="Restore a backup"
      subtitle="Replaces what is on this phone"
      progressLabel="Opening the backup…"
      action={runRestore}
    />
  );
}
