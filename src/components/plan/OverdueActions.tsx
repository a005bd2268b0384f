import { useNavigation } from '@react-navigation/native';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import type { ReactElement } from 'react';
import type { Task } from '../../domain/types';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export function OverdueActions({ task }: { task: Task }): ReactElement {
  const navigation = useNavigation();
  return (
    <ChipRow>
      <Chip
        label="Reschedule"
        accessibilityLabel={`Reschedule ${task.title}`}
        icon={CalendarArrowUp}
        onPress={() => navigation.navigate('Reschedule', { taskIds: [task.id] })}
      />
    </ChipRow>
  );
}
