import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { RecoveryActions } from '../components/backup/RecoveryActions';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import { NewerFormatError } from '../store/persistence/storageErrors';

interface StorageErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StorageErrorScreen({ error, onRetry }: StorageErrorScreenProps): ReactElement {
  if (error instanceof NewerFormatError) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={CircleArrowUp}
          tone="accent"
          title="Update Hereabouts"
          message="Your tasks were saved by a newer version of the app. Install the update to open them. Nothing has been changed."
        />
        <Button label="Try again" shape="large" onPress={onRetry} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <EmptyState
        icon={DatabaseZap}
        tone="danger"
        title="Couldn't open your tasks"
        message="Nothing has been changed or deleted. If trying again doesn't help, close the app fully and open it again."
      />
      <RecoveryActions onRetry={onRetry} />
    </ScrollScreen>
  );
}
