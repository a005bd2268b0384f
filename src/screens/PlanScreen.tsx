import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanList } from '../components/plan/PlanList';
import { Button } from '../components/ui/Button';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import type { Segment } from '../components/ui/SegmentedControl';
import { TabScreen } from '../components/ui/TabScreen';
import { SPACING } from '../constants/theme';
import type { PlanSegment } from '../domain/planSections';
import { formatCount } from '../domain/text';
import { useAppSelector } from '../hooks/useAppStore';
import type { TabScreenProps } from '../navigation/routes';
import { selectToday } from '../store/selectors/deviceSelectors';
import { selectPlanSections } from '../store/selectors/planSelectors';
import { selectOpenTasks } from '../store/selectors/taskSelectors';

const MAX_BADGE_COUNT = 99;

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function PlanScreen({ navigation, route }: TabScreenProps<'Plan'>): ReactElement {
  const rootNavigation = useNavigation();
  const { segment = 'inbox', showsDone = false } = route.params ?? {};
  const today = useAppSelector(selectToday);
  const openCount = useAppSelector((state) => selectOpenTasks(state).length);
  const overdueCount = useAppSelector((state) => selectPlanSections(state).overdue.length);
  const view = showsDone ? 'done' : segment;

  const segments: Segment<PlanSegment>[] = [
    { value: 'inbox', label: 'Inbox' },
    { value: 'today', label: 'Today' },
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'overdue', label: 'Overdue', badge: formatBadge(overdueCount) },
  ];

  return (
    <TabScreen newTaskDueAt={view === 'today' ? today : undefined}>
      <ScreenHeader
        title="Plan"
        subtitle={openCount > 0 ? formatCount(openCount, 'open task') : 'No open tasks'}
      >
        <Button
          label="Search"
          icon={Search}
          isIconOnly
          variant="tinted"
          shape="round"
          onPress={() => rootNavigation.navigate('Search')}
        />
        <Button
          label="Done"
          icon={CheckCheck}
          variant={showsDone ? 'primary' : 'tinted'}
          shape="round"
          isExpanded={showsDone}
          onPress={() => navigation.setParams({ showsDone: !showsDone })}
        />
      </ScreenHeader>
      <View style={styles.segments}>
        <SegmentedControl
          role="tab"
          label="Plan views"
          segments={segments}
          value={showsDone ? null : segment}
          onChange={(nextSegment) =>
            navigation.setParams({ segment: nextSegment, showsDone: false })
          }
        />
      </View>
      <PlanList key={view} view={view} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.page, paddingVertical: 6 },
});
