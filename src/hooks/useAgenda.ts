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
  // Null follows today, also across midnight.
  const [selectedDay, setSelectedDay] = useState<DayKey | null>(null);
  const day = selectedDay ?? today;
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
    selectDay: (nextDay) => setSelectedDay(nextDay === today ? null : nextDay),
    selectMonth: (nextMonth) =>
      setSelectedDay(nextMonth === getMonthStart(today) ? null : nextMonth),
  };
}
