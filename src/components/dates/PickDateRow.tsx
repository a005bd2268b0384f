import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { ListRow } from '../ui/ListRow';

export function PickDateRow({ onPress }: { onPress: () => void }): ReactElement {
  return <ListRow icon={CalendarDays} tone="neutral" title="Pick a date" onPress={onPress} />;
}
