import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CalendarStatus } from '../components/calendar/CalendarStatus';
import { CalendarSwatch } from '../components/calendar/CalendarSwatch';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { CardGroup } from '../components/ui/CardGroup';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { useAppSelector } from '../hooks/useAppStore';
import { useDeviceCalendars } from '../hooks/useDeviceCalendars';
import { useRunChange } from '../hooks/useRunChange';
import { useSheet } from '../hooks/useSheet';
import { useTheme } from '../hooks/useTheme';
import type { RootScreenProps } from '../navigation/routes';
import { toggleCalendar } from '../store/thunks/settingsThunks';

export function CalendarChoiceScreen({
  navigation,
}: RootScreenProps<'CalendarChoice'>): ReactElement {
  const { colors } = useTheme();
  const sheet = useSheet(navigation.goBack);
  const runChange = useRunChange();
  const query = useDeviceCalendars();
  const calendarIds = useAppSelector((state) => state.settings.calendarIds);

  return (
    <Sheet
      controller={sheet}
      title="Calendars"
      subtitle="Choose whose events you see."
      footer={<Button label="Done" shape="large" onPress={sheet.close} />}
    >
      <CalendarStatus query={query} />
      {query.status === 'loading' && (
        <ActivityIndicator aria-label="Loading calendars" color={colors.accent} />
      )}
      {query.status === 'ready' && query.items.length === 0 && (
        <Banner
          tone="neutral"
          message="This phone has no calendars. Add one in your calendar app."
        />
      )}
      {query.items.length > 0 && (
        <CardGroup>
          {query.items.map(({ id, title, color }) => (
            <ListRow
              key={id}
              role="checkbox"
              leading={<CalendarSwatch color={color} />}
              title={title}
              isChecked={calendarIds.includes(id)}
              onPress={() => runChange(toggleCalendar(id))}
            />
          ))}
        </CardGroup>
      )}
    </Sheet>
  );
}
