import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { getPlaceStyle } from '../../constants/placeStyles';
import { formatDateValue } from '../../domain/dateLabels';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLabelContext } from '../../store/selectors/deviceSelectors';
import { selectNextTask, selectNowSections } from '../../store/selectors/nowSelectors';
import { selectCurrentPlace } from '../../store/selectors/placeSelectors';
import { selectHasTasks, selectOpenTasks } from '../../store/selectors/taskSelectors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const NO_MATCH_MESSAGE = 'Nothing fits here right now';

export function NowEmptyState(): ReactElement {
  const navigation = useNavigation();
  const hasTasks = useAppSelector(selectHasTasks);
  const hasOpenTasks = useAppSelector((state) => selectOpenTasks(state).length > 0);
  const { waiting, waitingSummary } = useAppSelector(selectNowSections);
  const nextTask = useAppSelector(selectNextTask);
  const { place } = useAppSelector(selectCurrentPlace);
  const labelContext = useAppSelector(selectLabelContext);

  if (!hasTasks) {
    return (
      <EmptyState
        isLowered
        icon={ListPlus}
        tone="accent"
        title="No tasks yet"
        message="Give one a place or a date to see it"
        detail={NO_MATCH_MESSAGE}
      >
        <Button
          label="Add your first task"
          icon={Plus}
          variant="tinted"
          shape="round"
          onPress={() => navigation.navigate('TaskEditor', {})}
        />
      </EmptyState>
    );
  }

  if (!hasOpenTasks) {
    return (
      <EmptyState
        isLowered
        icon={CheckCheck}
        tone="success"
        title="All done"
        message={NO_MATCH_MESSAGE}
        detail="No tasks are waiting"
      />
    );
  }

  const waitingCount =
    waiting.length > 0 ? formatCount(waiting.length, 'task is', 'tasks are') : 'No tasks are';
  const needsAnotherPlace = waitingSummary.placeCounts.some(
    (count) => count.place.kind === 'physical',
  );
  return (
    <EmptyState
      isLowered
      {...getPlaceStyle(place)}
      title={NO_MATCH_MESSAGE}
      message={`${waitingCount} waiting`}
      detail={
        nextTask
          ? `Next: ${nextTask.task.title}, ${formatDateValue(nextTask.availableAt, labelContext)}`
          : undefined
      }
    >
      {needsAnotherPlace && (
        <Button
          label="Change place"
          icon={MapPin}
          variant="tinted"
          shape="round"
          onPress={() => navigation.navigate('ContextPicker')}
        />
      )}
    </EmptyState>
  );
}
