import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { buildAgendaItems } from '../components/calendar/agendaItems';
import type { AgendaItem } from '../components/calendar/agendaItems';
import { AgendaRow, CurrentTimeLine } from '../components/calendar/AgendaRow';
import { CalendarStatus } from '../components/calendar/CalendarStatus';
import { buildDayMarks } from '../components/calendar/dayMarks';
import { EventRow } from '../components/calendar/EventRow';
import { MonthCard } from '../components/dates/MonthCard';
import { TaskRow } from '../components/tasks/TaskRow';
import { AnimatedList } from '../components/ui/AnimatedList';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionHeader } from '../components/ui/SectionHeader';
import { TabScreen } from '../components/ui/TabScreen';
import { SPACING } from '../constants/theme';
import { formatDayHeading } from '../domain/dateLabels';
import { useAgenda } from '../hooks/useAgenda';
import { useAppSelector } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import { selectNowMs } from '../store/selectors/deviceSelectors';

export function CalendarScreen(): ReactElement {
  const { colors } = useTheme();
  const { today, day, month, tasksByDay, eventQuery, entries, selectDay, selectMonth } =
    useAgenda();
  const nowMs = useAppSelector(selectNowMs);
  const isLoading = eventQuery.status === 'loading';

  function renderItem(item: AgendaItem): ReactElement {
    switch (item.type) {
      case 'task':
        return (
          <AgendaRow timeMs={item.timeMs}>
            <TaskRow task={item.task} view="dates" day={day} />
          </AgendaRow>
        );
      case 'event':
        return (
          <AgendaRow timeMs={item.timeMs}>
            <EventRow event={item.event} day={day} />
          </AgendaRow>
        );
      case 'currentTime':
        return <CurrentTimeLine />;
      case 'empty':
        return (
          <Card>
            <ListRow
              icon={Coffee}
              tone="teal"
              title={eventQuery.status === 'ready' ? 'Nothing planned' : 'No tasks planned'}
              subtitle="Tap + to add a task for this day."
            />
          </Card>
        );
    }
  }

  const header = (
    <View style={styles.header}>
      <CalendarStatus query={eventQuery} />
      <MonthCard
        month={month}
        selectedDay={day}
        onChangeMonth={selectMonth}
        onSelectDay={selectDay}
        marksByDay={buildDayMarks(tasksByDay, eventQuery.items, colors)}
      />
      <SectionHeader
        {...formatDayHeading(day, today)}
        trailing={
          isLoading && <ActivityIndicator aria-label="Loading events" color={colors.accent} />
        }
      />
    </View>
  );

  return (
    <TabScreen newTaskDueAt={day}>
      <ScreenHeader title="Calendar">
        <Button label="Today" variant="tinted" shape="round" onPress={() => selectDay(today)} />
      </ScreenHeader>
      <AnimatedList
        items={buildAgendaItems(entries, day === today ? nowMs : null)}
        renderItem={renderItem}
        header={header}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
