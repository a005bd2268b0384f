import { useState } from 'react';
import type { ReactElement } from 'react';
import { DateSheet } from '../components/dates/DateSheet';
import { DAY_SHORTCUT_STYLES } from '../components/dates/dayShortcutStyles';
import { PickDateRow } from '../components/dates/PickDateRow';
import { CardGroup } from '../components/ui/CardGroup';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { formatDateValue, formatFullDay } from '../domain/dateLabels';
import { getDayShortcuts, getRescheduledDue } from '../domain/postponing';
import { formatCount } from '../domain/text';
import type { DayKey } from '../domain/types';
import { useAppSelector } from '../hooks/useAppStore';
import { useInitialTask } from '../hooks/useInitialTask';
import { useSheet } from '../hooks/useSheet';
import { useUndoableChange } from '../hooks/useUndoableChange';
import type { RootScreenProps } from '../navigation/routes';
import { selectLabelContext, selectNowMs } from '../store/selectors/deviceSelectors';
import { rescheduleTasks } from '../store/thunks/taskThunks';

export function RescheduleScreen({
  navigation,
  route,
}: RootScreenProps<'Reschedule'>): ReactElement {
  const { taskIds } = route.params;
  const firstTask = useInitialTask(taskIds[0] ?? '');
  const nowMs = useAppSelector(selectNowMs);
  const labelContext = useAppSelector(selectLabelContext);
  const runUndoableChange = useUndoableChange();
  const sheet = useSheet(navigation.goBack);
  const [isPickingDate, setIsPickingDate] = useState(false);

  const onlyTask = taskIds.length === 1 ? firstTask : null;
  const subject = onlyTask?.title ?? formatCount(taskIds.length, 'task');

  function moveDue(day: DayKey): Promise<boolean> {
    const dueAt = onlyTask ? getRescheduledDue(onlyTask, day, nowMs) : day;
    const message = `Due ${formatDateValue(dueAt, labelContext)}: ${subject}`;
    return runUndoableChange(rescheduleTasks(taskIds, day), message);
  }

  async function selectShortcut(day: DayKey): Promise<void> {
    if (await moveDue(day)) sheet.close();
  }

  if (isPickingDate) {
    return (
      <DateSheet
        title="Reschedule"
        subtitle={subject}
        initialValue={null}
        timeInput="none"
        isDaySelectable={(day) => day >= labelContext.today}
        onSubmit={moveDue}
        onClosed={navigation.goBack}
      />
    );
  }

  return (
    <Sheet controller={sheet} title="Reschedule" subtitle={subject}>
      <CardGroup>
        {getDayShortcuts(labelContext.today).map(({ id, day }) => {
          const { label, icon, tone } = DAY_SHORTCUT_STYLES[id];
          return (
            <ListRow
              key={id}
              icon={icon}
              tone={tone}
              title={label}
              subtitle={formatFullDay(day)}
              trailing={null}
              onPress={() => selectShortcut(day)}
            />
          );
        })}
        <PickDateRow onPress={() => setIsPickingDate(true)} />
      </CardGroup>
    </Sheet>
  );
}
