import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CalendarSwatch } from '../components/calendar/CalendarSwatch';
import { AppText } from '../components/ui/AppText';
import { CardGroup } from '../components/ui/CardGroup';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { SPACING } from '../constants/theme';
import { formatEventSpan, getEventTitle } from '../domain/events';
import { useAppSelector } from '../hooks/useAppStore';
import { useSheet } from '../hooks/useSheet';
import type { RootScreenProps } from '../navigation/routes';
import { selectLabelContext } from '../store/selectors/deviceSelectors';

export function EventDetailsScreen({
  navigation,
  route,
}: RootScreenProps<'EventDetails'>): ReactElement {
  const { event } = route.params;
  const sheet = useSheet(navigation.goBack);
  const { uses24HourClock } = useAppSelector(selectLabelContext);
  const [startLine, endLine] = formatEventSpan(event, uses24HourClock);

  return (
    <Sheet controller={sheet} title={getEventTitle(event)}>
      <CardGroup>
        <ListRow icon={Clock} tone="neutral" title={startLine} subtitle={endLine} />
        {event.location !== '' && <ListRow icon={MapPin} tone="neutral" title={event.location} />}
        <ListRow
          leading={<CalendarSwatch color={event.calendarColor} />}
          title={event.calendarTitle}
          subtitle="Change this event in your calendar app"
        />
        {event.notes !== '' && (
          <AppText selectable style={styles.notes}>
            {event.notes}
          </AppText>
        )}
      </CardGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notes: { padding: SPACING.card },
});
