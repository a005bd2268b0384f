import { useState } from 'react';
import type { ReactElement } from 'react';
import { ContextChip } from '../components/now/ContextChip';
import { NowEmptyState } from '../components/now/NowEmptyState';
import { buildNowItems } from '../components/now/nowItems';
import type { NowItem } from '../components/now/nowItems';
import { NowNotices } from '../components/now/NowNotices';
import { PlanningLink } from '../components/now/PlanningLink';
import { WaitingHeader } from '../components/now/WaitingHeader';
import { TaskRow } from '../components/tasks/TaskRow';
import { AnimatedList } from '../components/ui/AnimatedList';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionHeader } from '../components/ui/SectionHeader';
import { TabScreen } from '../components/ui/TabScreen';
import { formatFullDay } from '../domain/dateLabels';
import { formatCount } from '../domain/text';
import { useAppSelector } from '../hooks/useAppStore';
import { selectToday } from '../store/selectors/deviceSelectors';
import { selectNowSections } from '../store/selectors/nowSelectors';
import { selectCurrentPlace } from '../store/selectors/placeSelectors';

export function NowScreen(): ReactElement {
  const sections = useAppSelector(selectNowSections);
  const today = useAppSelector(selectToday);
  const placeId = useAppSelector((state) => selectCurrentPlace(state).place?.id);
  const [isWaitingExpanded, setIsWaitingExpanded] = useState(false);

  const availableCount = sections.available.length;
  const countSuffix =
    availableCount > 0 ? ` · ${formatCount(availableCount, 'task fits', 'tasks fit')} here` : '';

  function renderItem(item: NowItem): ReactElement {
    switch (item.type) {
      case 'task':
        return <TaskRow task={item.task} view="reasons" />;
      case 'header':
        return (
          <SectionHeader title={item.title} count={item.taskCount} countTone={item.countTone} />
        );
      case 'waitingHeader':
        return (
          <WaitingHeader
            isExpanded={isWaitingExpanded}
            onToggle={() => setIsWaitingExpanded(!isWaitingExpanded)}
          />
        );
      case 'planningLink':
        return <PlanningLink />;
      case 'empty':
        return <NowEmptyState />;
    }
  }

  return (
    <TabScreen>
      <ScreenHeader title="Now" subtitle={`${formatFullDay(today)}${countSuffix}`}>
        <ContextChip />
      </ScreenHeader>
      <AnimatedList
        items={buildNowItems(sections, isWaitingExpanded)}
        renderItem={renderItem}
        header={<NowNotices />}
        scrollResetKey={placeId}
      />
    </TabScreen>
  );
}
