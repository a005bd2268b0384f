import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { formatImportResult } from '../../domain/reminderImport';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import { useFeature } from '../../hooks/useFeature';
import { useRunChange } from '../../hooks/useRunChange';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { importReminders } from '../../store/thunks/calendarThunks';
import { deleteAllData } from '../../store/thunks/settingsThunks';
import { RestoreBackupRow, SaveBackupRow } from '../backup/BackupRows';
import { CardGroup } from '../ui/CardGroup';
import { ListRow } from '../ui/ListRow';
import { ActionRow } from './ActionRow';

function ImportRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { requestFeature } = useFeature('reminders');

  async function runImport(): Promise<string | null> {
    return (await requestFeature()) ? formatImportResult(await dispatch(importReminders())) : null;
  }

  return (
    <ActionRow
      icon={Import}
      title="Import from Reminders"
      subtitle="Skips the ones already here"
      progressLabel="Importing…"
      action={runImport}
    />
  );
}

function DeleteAllRow(): ReactElement {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showToast = useToast();
  const runChange = useRunChange();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: 'Delete all data?',
      message:
        "Every task, place and setting will be erased from this phone. This can't be undone.",
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed || !(await runChange(deleteAllData())).isStored) return;
    showToast(null);
    navigation.reset({ routes: [{ name: 'Onboarding' }] });
  }

  return (
    <ListRow
      icon={Trash}
      tone="danger"
      title="Delete all data"
      titleColor="danger"
      onPress={confirmDeletion}
    />
  );
}

export function DataGroup(): ReactElement {
  const { supportsReminders } = useServices().calendarSource;
  return (
    <CardGroup>
      {supportsReminders && <ImportRow />}
      <SaveBackupRow />
      <RestoreBackupRow />
      <DeleteAllRow />
    </CardGroup>
  );
}
