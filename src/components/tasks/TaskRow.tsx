import { useNavigation } from '@react-navigation/native';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getTaskDetails } from '../../domain/taskDetails';
import type { TaskDetailOptions } from '../../domain/taskDetails';
import { isOverdue as isTaskOverdue, parseTask } from '../../domain/taskRules';
import type { Task } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSwipeGesture } from '../../hooks/useSwipeGesture';
import { useTaskActions } from '../../hooks/useTaskActions';
import { selectLabelContext } from '../../store/selectors/deviceSelectors';
import { selectTaskContext } from '../../store/selectors/nowSelectors';
import { selectPlaceOrAnywhere } from '../../store/selectors/placeSelectors';
import { selectTaskById } from '../../store/selectors/taskSelectors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { SwipeContainer } from './SwipeContainer';
import type { SwipeHint } from './SwipeContainer';
import { CHECKBOX_COLUMN_WIDTH, TaskCheckbox } from './TaskCheckbox';
import { TaskDetailList } from './TaskDetailList';

const COMPLETE_HINT: SwipeHint = { icon: Check, color: 'success' };
const REOPEN_HINT: SwipeHint = { icon: RotateCcw, color: 'accent' };
const LATER_HINT: SwipeHint = { icon: Clock, color: 'accent' };
const RESCHEDULE_HINT: SwipeHint = { icon: CalendarArrowUp, color: 'warning' };

interface TaskRowProps extends TaskDetailOptions {
  /** The task as the list holds it. While the list holds its rows, the store's copy is newer. */
  task: Task;
  /** Controls below the title, such as the quick actions of Inbox. */
  Footer?: ComponentType<{ task: Task }>;
}

/** The row of a task in every list. */
export const TaskRow = memo(function TaskRow({
  task,
  view,
  day,
  Footer,
}: TaskRowProps): ReactElement {
  const navigation = useNavigation();
  const status = useAppSelector((state) => selectTaskById(state, task.id)?.status ?? task.status);
  const place = useAppSelector((state) => selectPlaceOrAnywhere(state, task.placeId));
  const taskContext = useAppSelector(selectTaskContext);
  const labelContext = useAppSelector(selectLabelContext);

  const details = getTaskDetails(task, place, taskContext, labelContext, { view, day });
  const isDone = status === 'done';
  const isOverdue = isTaskOverdue(parseTask(task), taskContext.nowMs);
  const { toggleDone, postponeTask } = useTaskActions(task, isDone, isOverdue);
  const swipe = useSwipeGesture({
    itemId: task.id,
    onSwipeRight: toggleDone,
    onSwipeLeft: isDone ? null : postponeTask,
  });

  // Releasing a swipe over a control is not a press on it.
  function runUnlessSwiping(action: () => void): void {
    if (swipe.offset.get() === 0) action();
  }

  const accessibilityActions = [
    { name: 'toggleDone', label: isDone ? 'Reopen' : 'Complete' },
    ...(isDone ? [] : [{ name: 'postpone', label: isOverdue ? 'Reschedule' : 'Later' }]),
  ];

  return (
    <SwipeContainer
      controller={swipe}
      rightSwipeHint={isDone ? REOPEN_HINT : COMPLETE_HINT}
      leftSwipeHint={isOverdue ? RESCHEDULE_HINT : LATER_HINT}
    >
      <Card>
        <View style={styles.row}>
          <TaskCheckbox
            title={task.title}
            isDone={isDone}
            isOverdue={isOverdue}
            isAnimated={task.status === 'open'}
            onPress={() => runUnlessSwiping(toggleDone)}
          />
          <Touchable
            label={[task.title, ...details.map(({ text }) => text)].join(', ')}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'postpone' ? postponeTask() : toggleDone()
            }
            onPress={() =>
              runUnlessSwiping(() => navigation.navigate('TaskEditor', { taskId: task.id }))
            }
            style={styles.content}
          >
            <AppText
              variant="rowTitle"
              color={isDone ? 'textSecondary' : 'text'}
              numberOfLines={3}
              style={isDone && styles.doneTitle}
            >
              {task.title}
            </AppText>
            {details.length > 0 && <TaskDetailList details={details} place={place} />}
          </Touchable>
        </View>
        {Footer && (
          <View style={styles.footer}>
            <Footer task={task} />
          </View>
        )}
      </Card>
    </SwipeContainer>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 12,
    paddingRight: SPACING.card,
  },
  doneTitle: { textDecorationLine: 'line-through' },
  footer: { paddingLeft: CHECKBOX_COLUMN_WIDTH, paddingRight: 10, paddingBottom: 12 },
});
