import type { ReactElement } from 'react';
import { formatShortRestoreResult } from '../../domain/backup/backupLabels';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface RestoreButtonProps {
  onRestored: (resultMessage: string) => void;
}

export function RestoreButton({ onRestored }: RestoreButtonProps): ReactElement {
  const restoreBackup = useRestoreBackup();
  const { isRunning, outcome, runAction } = useAsyncAction();

  async function runRestore(): Promise<null> {
    const result = await restoreBackup();
    if (result) onRestored(formatShortRestoreResult(result));
    return null;
  }

  return (
    <>
      {outcome && <Banner tone="danger" message={outcome.message} />}
      <Button
        label="Restore a backup"
        variant="plain"
        isBusy={isRunning}
        onPress={() => runAction(runRestore)}
      />
    </>
  );
}
