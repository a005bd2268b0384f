import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { PickDateRow } from '../components/dates/PickDateRow';
import { TaskDateSheet } from '../components/dates/TaskDateSheet';
import { Card } from '../components/ui/Card';
import { CardGroup } from '../components/ui/CardGroup';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { formatDateValue } from '../domain/dateLabels';
import { getLaterOptions } from '../domain/postponing';
import { capitalize } from '../domain/text';
import type { DateValue } from '../domain/types';
import { useAppSelector } from '../hooks/useAppStore';
import { useInitialTask } from '../hooks/useInitialTask';
import { useSetTaskDate } from '../hooks/useSetTaskDate';
import { useSheet } from '../hooks/useSheet';
import type { RootScreenProps } from '../navigation/routes';
import { selectLabelContext, selectNowMs } from '../store/selectors/deviceSelectors';

const OPTION_ROWS = {
  hour: { title: 'In 1 hour', icon: Hourglass, tone: 'accent' },
  evening: { title: 'This evening', icon: Moon, tone: 'violet' },
  morning: { title: 'Tomorrow morning', icon: Sunrise, tone: 'warning' },
} as const;

export function LaterScreen({ navigation, route }: RootScreenProps<'Later'>): ReactElement | null {
  const task = useInitialTask(route.params.taskId);
  const nowMs = useAppSelector(selectNowMs);
  const labelContext = useAppSelector(selectLabelContext);
  const setTaskDate = useSetTaskDate();
  const sheet = useSheet(navigation.goBack);
  const [isPickingDate, setIsPickingDate] = useState(false);
  if (!task) return null;
  if (isPickingDate) {
    return (
      <TaskDateSheet task={task} field="startAt" afterMs={nowMs} onClosed={navigation.goBack} />
    );
  }

  const selectStart = async (startAt: DateValue) => {
    if (await setTaskDate(task, 'startAt', startAt)) sheet.close();
  };

  return (
    <Sheet controller={sheet} title="Later" subtitle={task.title}>
      <CardGroup>
        {getLaterOptions(task, nowMs).map(({ id, startAt }) => (
          <ListRow
            key={id}
            {...OPTION_ROWS[id]}
            subtitle={capitalize(formatDateValue(startAt, labelContext))}
            trailing={null}
            onPress={() => selectStart(startAt)}
          />
        ))}
        <PickDateRow onPress={() => setIsPickingDate(true)} />
      </CardGroup>
      {task.dueAt !== null && (
        <Card>
          <ListRow
            icon={Flag}
            tone="neutral"
            title="Change due date"
            subtitle={`Due ${formatDateValue(task.dueAt, labelContext)}, so it can't start later`}
            onPress={() => navigation.replace('Reschedule', { taskIds: [task.id] })}
          />
        </Card>
      )}
    </Sheet>
  );
}
