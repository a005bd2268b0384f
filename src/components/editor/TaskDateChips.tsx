import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { formatDateValue } from '../../domain/dateLabels';
import { formatBlock, formatBlockConflict } from '../../domain/taskLabels';
import { capitalize } from '../../domain/text';
import type { DateField } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TaskForm } from '../../hooks/useTaskForm';
import { selectLabelContext } from '../../store/selectors/deviceSelectors';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FieldError } from '../ui/FieldError';

export type DateInput = DateField | 'block';

interface TaskDateChipsProps {
  form: TaskForm;
  onOpenInput: (input: DateInput) => void;
}

export function TaskDateChips({ form, onOpenInput }: TaskDateChipsProps): ReactElement {
  const labelContext = useAppSelector(selectLabelContext);
  const { startAt, dueAt, scheduledStart, scheduledMinutes } = form.draft;
  const blockConflict = formatBlockConflict(form.draft);
  const dueError = form.errors.dueAt?.message;

  function getChipProps(input: DateInput, name: string, valueLabel: string | null) {
    const clearValue = () => (input === 'block' ? form.setBlock(null) : form.setDate(input, null));
    const onPress = () => onOpenInput(input);
    if (valueLabel === null) return { label: name, onPress };
    return {
      label: capitalize(valueLabel),
      accessibilityLabel: `${name}, ${valueLabel}`,
      isActive: true,
      clearAction: { label: `Clear ${name.toLowerCase()}`, onPress: clearValue },
      onPress,
    };
  }

  const blockLabel =
    scheduledStart && formatBlock(scheduledStart, scheduledMinutes ?? 0, labelContext);
  return (
    <>
      <ChipRow>
        <Chip
          layout="dense"
          icon={Clock}
          {...getChipProps('startAt', 'Start', startAt && formatDateValue(startAt, labelContext))}
        />
        <Chip
          layout="dense"
          icon={Flag}
          tone={dueError ? 'danger' : 'accent'}
          {...getChipProps('dueAt', 'Due', dueAt && formatDateValue(dueAt, labelContext))}
        />
        <Chip
          layout="dense"
          icon={CalendarClock}
          {...getChipProps('block', 'Schedule', blockLabel)}
        />
      </ChipRow>
      <FieldError message={dueError} />
      {blockConflict && <Banner tone="warning" message={blockConflict} />}
    </>
  );
}
