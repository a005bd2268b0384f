import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import type { Task } from '../../domain/types';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export function InboxActions({ task }: { task: Task }): ReactElement {
  const navigation = useNavigation();
  const taskId = task.id;
  return (
    <ChipRow>
      <Chip
        layout="stretched"
        label="Start"
        accessibilityLabel={`Start for ${task.title}`}
        icon={Clock}
        onPress={() => navigation.navigate('TaskDate', { taskId, field: 'startAt' })}
      />
      <Chip
        layout="stretched"
        label="Due"
        accessibilityLabel={`Due for ${task.title}`}
        icon={Flag}
        onPress={() => navigation.navigate('TaskDate', { taskId, field: 'dueAt' })}
      />
      <Chip
        layout="stretched"
        label="Place"
        accessibilityLabel={`Place for ${task.title}`}
        icon={MapPin}
        onPress={() => navigation.navigate('TaskPlace', { taskId })}
      />
    </ChipRow>
  );
}
