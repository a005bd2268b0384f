import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { formatTime } from '../../domain/dateLabels';
import { createDateValue } from '../../domain/dates';
import type { TimeOfDay } from '../../domain/dates';
import type { DayKey } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useServices } from '../../hooks/useServices';
import { selectLabelContext } from '../../store/selectors/deviceSelectors';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { GroupLabel } from '../ui/GroupLabel';
import { RevealedInput } from '../ui/RevealedInput';

const PRESET_HOURS = [9, 12, 17];
const COMPACT_PRESET_HOURS = [9, 17];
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
  const presetHours = useIsCompactScreen() ? COMPACT_PRESET_HOURS : PRESET_HOURS;
  const presetTimes = presetHours.map((hours) => ({ hours, minutes: 0 }));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const toDate = (value: TimeOfDay) => new Date(createDateValue(day, value));
  const formatLabel = (value: TimeOfDay) => formatTime(toDate(value).getTime(), uses24HourClock);
  const selectedLabel = time && formatLabel(time);
  const isPreset = presetTimes.map(formatLabel).includes(selectedLabel ?? '');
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
            layout="stretched"
          />
        )}
        {presetTimes.map((preset) => (
          <Chip
            key={preset.hours}
            role="radio"
            label={formatLabel(preset)}
            isActive={formatLabel(preset) === selectedLabel}
            onPress={() => selectPreset(preset)}
            layout="stretched"
          />
        ))}
        <Chip
          role="radio"
          label={customLabel ?? 'Other'}
          icon={customLabel ? Pencil : undefined}
          accessibilityLabel={customLabel ? `Other time, ${customLabel}` : 'Other time'}
          isActive={customLabel !== null}
          onPress={() => setIsPickerOpen(true)}
          layout="stretched"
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
