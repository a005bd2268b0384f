import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ScrollScreen } from '../components/ui/ScrollScreen';

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ScrollScreen>
      <EmptyState
        icon={Wrench}
        tone="warning"
        title="Something went wrong"
        message="This screen couldn't be shown. Your saved tasks are safe on this phone."
      />
      <Button label="Try again" shape="large" onPress={onRetry} />
    </ScrollScreen>
  );
}
