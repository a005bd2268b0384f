import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { RecoveryActions } from '../components/backup/RecoveryActions';
import { DialogHost } from '../components/ui/DialogHost';
import { EmptyState } from '../components/ui/EmptyState';
import { ScrollScreen } from '../components/ui/ScrollScreen';

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <DialogHost>
      <ScrollScreen>
        <EmptyState
          icon={Wrench}
          tone="warning"
          title="Something went wrong"
          message="This screen couldn't be shown. Your saved tasks are still on this phone."
        />
        <RecoveryActions onRetry={onRetry} />
      </ScrollScreen>
    </DialogHost>
  );
}
