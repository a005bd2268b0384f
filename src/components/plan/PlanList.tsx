import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Task } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/selectors/deviceSelectors';
import { selectDoneSections, selectPlanSections } from '../../store/selectors/planSelectors';
import { TaskRow } from '../tasks/TaskRow';
import { AnimatedList } from '../ui/AnimatedList';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { InboxActions } from './InboxActions';
import { OlderTasksRow } from './OlderTasksRow';
import { OverdueActions } from './OverdueActions';
import { PlanEmptyState } from './PlanEmptyState';
import { buildDoneItems, buildSegmentItems } from './planItems';
import type { PlanItem, PlanView } from './planItems';

const ROW_FOOTERS: Partial<Record<PlanView, ComponentType<{ task: Task }>>> = {
  inbox: InboxActions,
  overdue: OverdueActions,
};

export function PlanList({ view }: { view: PlanView }): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const sections = useAppSelector(selectPlanSections);
  const doneSections = useAppSelector((state) =>
    view === 'done' ? selectDoneSections(state) : null,
  );
  const items =
    view === 'done'
      ? doneSections && buildDoneItems(doneSections)
      : buildSegmentItems(sections, view, today);

  const rescheduleAllButton = (
    <Button
      label="Reschedule all"
      variant="link"
      onPress={() =>
        navigation.navigate('Reschedule', { taskIds: sections.overdue.map(({ id }) => id) })
      }
      style={styles.headerButton}
    />
  );

  function renderItem(item: PlanItem): ReactElement {
    switch (item.type) {
      case 'task':
        return <TaskRow task={item.task} view="dates" day={item.day} Footer={ROW_FOOTERS[view]} />;
      case 'header':
        return (
          <SectionHeader
            title={item.title}
            detail={item.detail}
            count={item.taskCount}
            countTone={view === 'overdue' ? 'danger' : 'accent'}
            trailing={view === 'overdue' && rescheduleAllButton}
          />
        );
      case 'olderTasks':
        return <OlderTasksRow tasks={item.tasks} />;
      case 'empty':
        return <PlanEmptyState view={view} />;
    }
  }

  return <AnimatedList items={items ?? []} renderItem={renderItem} />;
}

const styles = StyleSheet.create({
  headerButton: { marginVertical: -10, paddingHorizontal: 0 },
});
