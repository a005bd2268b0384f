import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { findNextEvent, formatNextEvent } from '../../domain/events';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCalendarEvents } from '../../hooks/useCalendarEvents';
import { selectLabelContext, selectNowMs } from '../../store/selectors/deviceSelectors';
import { LinkRow } from '../ui/LinkRow';

/** The current or next event of today, when the calendar overlay is on. */
export function NextEventLine(): ReactElement | null {
  const navigation = useNavigation();
  const nowMs = useAppSelector(selectNowMs);
  const { today, uses24HourClock } = useAppSelector(selectLabelContext);
  const events = useCalendarEvents(today, today).items;
  const event = findNextEvent(events, today, nowMs);
  if (!event) return null;
  return (
    <LinkRow
      icon={CalendarDays}
      color="violet"
      label={formatNextEvent(event, nowMs, uses24HourClock)}
      onPress={() => navigation.navigate('EventDetails', { event })}
    />
  );
}
