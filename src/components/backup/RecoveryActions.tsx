import type { ReactElement } from 'react';
import { useStorageRecovery } from '../../hooks/useStorageRecovery';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** The buttons of the error screens, from the safest to the most destructive. */
export function RecoveryActions({ onRetry }: { onRetry: () => void }): ReactElement {
  const { runningAction, errorMessage, startAction } = useStorageRecovery();
  return (
    <>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button
        label="Try again"
        shape="large"
        isDisabled={runningAction !== null}
        onPress={onRetry}
      />
      <Button
        label="Restore a backup"
        variant="tinted"
        shape="large"
        isBusy={runningAction === 'restore'}
        onPress={() => startAction('restore')}
      />
      <Button
        label="Share stored data"
        variant="neutral"
        shape="large"
        isBusy={runningAction === 'share'}
        onPress={() => startAction('share')}
      />
      <Button
        label="Erase and start over"
        variant="destructiveLink"
        isBusy={runningAction === 'erase'}
        onPress={() => startAction('erase')}
      />
    </>
  );
}
