import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import type { CalendarQuery } from '../../hooks/useCalendarQuery';
import { useFeature } from '../../hooks/useFeature';
import { BLOCKER_MESSAGES } from '../settings/blockerMessages';
import { Banner } from '../ui/Banner';

/** Says why events are missing, and what to do about it. */
export function CalendarStatus({ query }: { query: CalendarQuery<unknown> }): ReactElement | null {
  const { requestFeature } = useFeature('calendar');
  const isDenied = useAppSelector(
    (state) => state.device.permissions.calendar?.status === 'denied',
  );
  const connectAction = { label: 'Connect calendar', onPress: requestFeature };

  if (query.status === 'failed') {
    return (
      <Banner
        tone="danger"
        message="Couldn't read your calendar."
        action={{ label: 'Try again', onPress: query.retry }}
      />
    );
  }
  if (query.status !== 'off') return null;
  return isDenied ? (
    <Banner tone="warning" message={BLOCKER_MESSAGES.calendar} action={connectAction} />
  ) : (
    <Banner
      tone="accent"
      icon={CalendarDays}
      message="See your meetings too."
      action={connectAction}
    />
  );
}
