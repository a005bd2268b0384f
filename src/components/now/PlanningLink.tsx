import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectNowSections } from '../../store/selectors/nowSelectors';
import { LinkRow } from '../ui/LinkRow';

export function PlanningLink(): ReactElement {
  const navigation = useNavigation();
  const planningCount = useAppSelector((state) => selectNowSections(state).planningCount);
  return (
    <LinkRow
      icon={Inbox}
      color="accent"
      label={`${formatCount(planningCount, 'task needs', 'tasks need')} planning`}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Plan',
          params: { segment: 'inbox', showsDone: false },
        })
      }
    />
  );
}
