import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatWaitingSummary } from '../../domain/taskLabels';
import { formatCount, formatNumber } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectNowSections } from '../../store/selectors/nowSelectors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';

interface WaitingHeaderProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function WaitingHeader({ isExpanded, onToggle }: WaitingHeaderProps): ReactElement {
  const { waiting, waitingSummary } = useAppSelector(selectNowSections);
  const summary = formatWaitingSummary(waitingSummary);
  const { overdueCount } = waitingSummary;
  const overdueLabel = overdueCount > 0 ? `${formatNumber(overdueCount)} overdue` : null;

  return (
    <Touchable
      label={['Waiting', formatCount(waiting.length, 'task'), summary, overdueLabel]
        .filter(Boolean)
        .join(', ')}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.header}
    >
      <SectionHeader
        title="Waiting"
        count={waiting.length}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
      />
      <AppText variant="metadata" color="textSecondary">
        {summary}
        {overdueLabel && ' · '}
        {overdueLabel && (
          <AppText variant="label" color="danger">
            {overdueLabel}
          </AppText>
        )}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
});
