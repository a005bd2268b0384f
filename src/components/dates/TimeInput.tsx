import { useState } from 'react';
import type { ReactElement } from 'react';
import { formatTime } from '../../domain/dateLabels';
import { createDateValue } from '../../domain/dates';
import type { TimeOfDay } from '../../domain/dates';
import type { DayKey } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectLabelContext } from '../../store/selectors/deviceSelectors';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { GroupLabel } from '../ui/GroupLabel';
import { RevealedInput } from '../ui/RevealedInput';

const PRESET_TIMES: TimeOfDay[] = [9, 12, 17].map((hours) => ({ hours, minutes: 0 }));
const DEFAULT_PICKER_TIME: TimeOfDay = { hours: 10, minutes: 0 };

interface TimeInputProps {
  day: DayKey;
  /** Null is all day. */
  time: TimeOfDay | null;
  allowsAllDay: boolean;
  onChange: (time: TimeOfDay | null) => void;
}

export function TimeInput({ day, time, allowsAllDay, onChange }: TimeInputProps): ReactElement {
  const { TimePicker } = useServices().views;
  const { uses24HourClock } = useAppSelector(selectLabelContext);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const toDate = (value: TimeOfDay) => new Date(createDateValue(day, value));
  const formatLabel = (value: TimeOfDay) => formatTime(toDate(value).getTime(), uses24HourClock);
  const selectedLabel = time && formatLabel(time);
  const isPreset = PRESET_TIMES.map(formatLabel).includes(selectedLabel ?? '');
  const customLabel = isPreset ? null : selectedLabel;

  function selectPreset(preset: TimeOfDay | null): void {
    setIsPickerOpen(false);
    onChange(preset);
  }

  return (
    <>
      <GroupLabel>Time</GroupLabel>
      <ChipRow radioGroupLabel="Time of day">
        {allowsAllDay && (
          <Chip
            role="radio"
            label="All day"
            isActive={time === null}
            onPress={() => selectPreset(null)}
            isStretched
          />
        )}
        {PRESET_TIMES.map((preset) => (
          <Chip
            key={preset.hours}
            role="radio"
            label={formatLabel(preset)}
            isActive={formatLabel(preset) === selectedLabel}
            onPress={() => selectPreset(preset)}
            isStretched
          />
        ))}
        <Chip
          role="radio"
          label={customLabel ?? 'Other'}
          accessibilityLabel={customLabel ? `Other time, ${customLabel}` : 'Other time'}
          isActive={customLabel !== null}
          onPress={() => setIsPickerOpen(true)}
          isStretched
        />
      </ChipRow>
      {isPickerOpen && (
        <RevealedInput>
          <TimePicker
            value={toDate(time ?? DEFAULT_PICKER_TIME)}
            uses24HourClock={uses24HourClock}
            onChange={(date) => onChange({ hours: date.getHours(), minutes: date.getMinutes() })}
            onClose={() => setIsPickerOpen(false)}
          />
        </RevealedInput>
      )}
    </>
  );
}
