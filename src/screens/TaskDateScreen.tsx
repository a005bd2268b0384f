import type { ReactElement } from 'react';
import { TaskDateSheet } from '../components/dates/TaskDateSheet';
import { useInitialTask } from '../hooks/useInitialTask';
import type { RootScreenProps } from '../navigation/routes';

export function TaskDateScreen({
  navigation,
  route,
}: RootScreenProps<'TaskDate'>): ReactElement | null {
  const task = useInitialTask(route.params.taskId);
  return (
    task && <TaskDateSheet task={task} field={route.params.field} onClosed={navigation.goBack} />
  );
}
