import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { createDateValue, getDayKey, getTimeOfDay } from '../../domain/dates';
import { getMonthStart } from '../../domain/months';
import { getDayShortcuts } from '../../domain/postponing';
import type { DateValue, DayKey } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useSheet } from '../../hooks/useSheet';
import { selectToday } from '../../store/selectors/deviceSelectors';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FieldError } from '../ui/FieldError';
import { Sheet } from '../ui/Sheet';
import { DAY_SHORTCUT_STYLES } from './dayShortcutStyles';
import { MonthCard } from './MonthCard';
import { TimeInput } from './TimeInput';

interface DateSheetProps {
  title: string;
  subtitle?: string;
  /** Null starts on `defaultDay`, all day. */
  initialValue: DateValue | null;
  /** Today unless given. */
  defaultDay?: DayKey;
  /** With `required`, a shortcut only selects its day; otherwise it also submits. */
  timeInput?: 'optional' | 'required' | 'none';
  isDaySelectable?: (day: DayKey) => boolean;
  /** Returns the message that blocks `value`, if any. */
  validate?: (value: DateValue) => string | undefined;
  /** The sheet closes unless this returns false. */
  onSubmit: (value: DateValue) => boolean | Promise<boolean>;
  /** Adds a "Clear" button. */
  onClear?: () => void;
  onClosed: () => void;
  /** Further inputs below the time. */
  children?: ReactNode;
}

export function DateSheet({
  title,
  subtitle,
  initialValue,
  defaultDay,
  timeInput = 'optional',
  isDaySelectable,
  validate,
  onSubmit,
  onClear,
  onClosed,
  children,
}: DateSheetProps): ReactElement {
  const sheet = useSheet(onClosed);
  const isCompact = useIsCompactScreen();
  const today = useAppSelector(selectToday);
  const [day, setDay] = useState(getDayKey(initialValue ?? defaultDay ?? today));
  const [time, setTime] = useState(getTimeOfDay(initialValue ?? today));
  const [month, setMonth] = useState(getMonthStart(day));
  const shortcuts = getDayShortcuts(today).filter(
    (shortcut) => isDaySelectable?.(shortcut.day) ?? true,
  );

  async function submitDay(submittedDay: DayKey): Promise<void> {
    const value = createDateValue(submittedDay, time);
    if (validate?.(value) === undefined && (await onSubmit(value))) sheet.close();
  }

  function selectShortcut(shortcutDay: DayKey): void {
    setDay(shortcutDay);
    setMonth(getMonthStart(shortcutDay));
    if (timeInput !== 'required') void submitDay(shortcutDay);
  }

  function clearValue(): void {
    onClear?.();
    sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={title}
      subtitle={subtitle}
      headerAction={
        onClear && <Button label="Clear" variant="destructiveLink" onPress={clearValue} />
      }
      footer={
        <>
          <FieldError message={validate?.(createDateValue(day, time))} />
          <Button label="Done" shape="large" onPress={() => submitDay(day)} />
        </>
      }
    >
      <ChipRow>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.id}
            label={DAY_SHORTCUT_STYLES[shortcut.id].label}
            icon={isCompact ? undefined : DAY_SHORTCUT_STYLES[shortcut.id].icon}
            onPress={() => selectShortcut(shortcut.day)}
            layout="stretched"
          />
        ))}
      </ChipRow>
      <MonthCard
        month={month}
        selectedDay={day}
        onChangeMonth={setMonth}
        onSelectDay={setDay}
        isDaySelectable={isDaySelectable}
      />
      {timeInput !== 'none' && (
        <TimeInput
          day={day}
          time={time}
          allowsAllDay={timeInput === 'optional'}
          onChange={setTime}
        />
      )}
      {children}
    </Sheet>
  );
}
