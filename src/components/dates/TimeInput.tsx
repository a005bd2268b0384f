import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../domain/dateLabels';
import { createDateValue } from '../../domain/dates';
import type { TimeOfDay } from '../../domain/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectLabelContext } from '../../store/selectors/deviceSelectors';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { GroupLabel } from '../ui/GroupLabel';
import { RevealedInput } from '../ui/RevealedInput';

const PRESET_TIMES: TimeOfDay[] = [9, 12, 17].map((hours) => ({ hours, minutes: 0 }));
const DEFAULT_PICKER_TIME: TimeOfDay = { hours: 10, minutes: 0 };

// No zone changes its offset on this date, so every time of day exists on it.
const REFERENCE_DAY = '2001-01-15';

function toDate(time: TimeOfDay): Date {
  return new Date(createDateValue(REFERENCE_DAY, time));
}

interface TimeInputProps {
  /** Null is all day. */
  time: TimeOfDay | null;
  allowsAllDay: boolean;
  onChange: (time: TimeOfDay | null) => void;
}

export function TimeInput({ time, allowsAllDay, onChange }: TimeInputProps): ReactElement {
  const { TimePicker } = useServices().views;
  const { uses24HourClock } = useAppSelector(selectLabelContext);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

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
            style={styles.chip}
          />
        )}
        {PRESET_TIMES.map((preset) => (
          <Chip
            key={preset.hours}
            role="radio"
            label={formatLabel(preset)}
            isActive={formatLabel(preset) === selectedLabel}
            onPress={() => selectPreset(preset)}
            style={styles.chip}
          />
        ))}
        <Chip
          role="radio"
          label={customLabel ?? 'Other'}
          accessibilityLabel={customLabel ? `Other time, ${customLabel}` : 'Other time'}
          isActive={customLabel !== null}
          onPress={() => setIsPickerOpen(true)}
          style={styles.chip}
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

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
