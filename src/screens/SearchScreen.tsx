import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SearchBar } from '../components/plan/SearchBar';
import { toTaskItem } from '../components/tasks/taskListItems';
import { TaskRow } from '../components/tasks/TaskRow';
import { AnimatedList } from '../components/ui/AnimatedList';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { SectionHeader } from '../components/ui/SectionHeader';
import { truncateText } from '../domain/text';
import { useAppSelector } from '../hooks/useAppStore';
import type { RootScreenProps } from '../navigation/routes';
import { selectSearchResults } from '../store/selectors/planSelectors';

const MAX_ECHOED_QUERY_LENGTH = 40;
const HEADER_ITEM = { type: 'header', key: 'header' } as const;

function SearchResults({ query }: { query: string }): ReactElement {
  const tasks = useAppSelector((state) => selectSearchResults(state, query));

  function renderHeader(): ReactElement {
    if (tasks.length > 0)
      return <SectionHeader title="Results" count={tasks.length} countTone="accent" />;
    if (query === '') {
      return (
        <EmptyState
          icon={Search}
          tone="accent"
          title="Find any task"
          message="Search the titles and notes of open and done tasks."
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No tasks found"
        message={`Nothing matches “${truncateText(query, MAX_ECHOED_QUERY_LENGTH)}”. Try fewer or other words.`}
      />
    );
  }

  return (
    <AnimatedList
      items={[HEADER_ITEM, ...tasks.map((task) => toTaskItem({ task }))]}
      renderItem={(item) =>
        item.type === 'task' ? <TaskRow task={item.task} view="status" /> : renderHeader()
      }
      scrollResetKey={query}
      updatesInstantly
    />
  );
}

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  // On Android the field would keep the keyboard while a sheet covers it.
  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);
  return (
    <Screen>
      <SearchBar query={query} onChangeQuery={setQuery} onCancel={() => navigation.goBack()} />
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}
