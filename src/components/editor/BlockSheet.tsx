import { useState } from 'react';
import type { ReactElement } from 'react';
import { formatDuration } from '../../domain/dateLabels';
import { getNextHour, moveToDay, toDayKey } from '../../domain/dates';
import { validateBlockMinutes } from '../../domain/taskSchema';
import type { DateValue, DayKey, Task } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { Block } from '../../hooks/useTaskForm';
import { selectNowMs } from '../../store/selectors/deviceSelectors';
import { DateSheet } from '../dates/DateSheet';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { GroupLabel } from '../ui/GroupLabel';
import { RevealedInput } from '../ui/RevealedInput';
import { TextField } from '../ui/TextField';

const PRESET_MINUTES = [15, 30, 60, 120];
const COMPACT_PRESET_MINUTES = [30, 60, 120];
const DEFAULT_MINUTES = 60;

interface BlockSheetProps {
  task: Task;
  defaultDay: DayKey;
  onChange: (block: Block | null) => void;
  onClosed: () => void;
}

/** The date sheet with a duration, for a task's scheduled block. */
export function BlockSheet({
  task,
  defaultDay,
  onChange,
  onClosed,
}: BlockSheetProps): ReactElement {
  const nowMs = useAppSelector(selectNowMs);
  const presets = useIsCompactScreen() ? COMPACT_PRESET_MINUTES : PRESET_MINUTES;
  const [minutesText, setMinutesText] = useState(String(task.scheduledMinutes ?? DEFAULT_MINUTES));
  const minutes = Number(minutesText);
  const [isCustom, setIsCustom] = useState(!presets.includes(minutes));
  const minutesError = validateBlockMinutes(minutes);

  const nextHour = getNextHour(nowMs);
  const defaultStart = defaultDay === toDayKey(nowMs) ? nextHour : moveToDay(nextHour, defaultDay);

  function selectPreset(presetMinutes: number): void {
    setIsCustom(false);
    setMinutesText(String(presetMinutes));
  }

  function submitBlock(start: DateValue): boolean {
    if (minutesError) return false;
    onChange({ start, minutes });
    return true;
  }

  return (
    <DateSheet
      title="Schedule"
      timeInput="required"
      initialValue={task.scheduledStart ?? defaultStart}
      onSubmit={submitBlock}
      onClear={task.scheduledStart ? () => onChange(null) : undefined}
      onClosed={onClosed}
    >
      <GroupLabel>Duration</GroupLabel>
      <ChipRow radioGroupLabel="Duration">
        {presets.map((presetMinutes) => (
          <Chip
            key={presetMinutes}
            role="radio"
            label={formatDuration(presetMinutes)}
            isActive={!isCustom && presetMinutes === minutes}
            onPress={() => selectPreset(presetMinutes)}
            layout="stretched"
          />
        ))}
        <Chip
          role="radio"
          label="Other"
          accessibilityLabel="Other duration"
          isActive={isCustom}
          onPress={() => setIsCustom(true)}
          layout="stretched"
        />
      </ChipRow>
      {isCustom && (
        <RevealedInput>
          <TextField
            label="Minutes"
            inputMode="numeric"
            selectTextOnFocus
            value={minutesText}
            onChangeText={setMinutesText}
            error={minutesError}
          />
        </RevealedInput>
      )}
    </DateSheet>
  );
}
