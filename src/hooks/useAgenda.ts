import { useState } from 'react';
import { buildAgenda } from '../domain/agenda';
import type { AgendaEntry, TaskEntry } from '../domain/agenda';
import { getMonthEnd, getMonthStart } from '../domain/months';
import type { CalendarEvent, DayKey } from '../domain/types';
import { selectToday } from '../store/selectors/deviceSelectors';
import { selectCalendarMonth } from '../store/selectors/planSelectors';
import { useAppSelector } from './useAppStore';
import { useCalendarEvents } from './useCalendarEvents';
import type { CalendarQuery } from './useCalendarQuery';

interface Agenda {
  today: DayKey;
  day: DayKey;
  month: DayKey;
  tasksByDay: Map<DayKey, TaskEntry[]>;
  eventQuery: CalendarQuery<CalendarEvent>;
  entries: AgendaEntry[];
  selectDay: (day: DayKey) => void;
  selectMonth: (month: DayKey) => void;
}

export function useAgenda(): Agenda {
  const today = useAppSelector(selectToday);
  // A selection lasts for the day on which it was made, and then the agenda returns to today.
  const [selection, setSelection] = useState({ day: today, selectedOn: today });
  const day = selection.selectedOn === today ? selection.day : today;
  const selectDay = (nextDay: DayKey) => setSelection({ day: nextDay, selectedOn: today });
  const month = getMonthStart(day);
  const tasksByDay = useAppSelector((state) => selectCalendarMonth(state, month));
  const eventQuery = useCalendarEvents(month, getMonthEnd(month));

  return {
    today,
    day,
    month,
    tasksByDay,
    eventQuery,
    entries: buildAgenda(day, eventQuery.items, tasksByDay.get(day) ?? []),
    selectDay,
    selectMonth: (nextMonth) => selectDay(nextMonth === getMonthStart(today) ? today : nextMonth),
  };
}
