import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_END_PADDING, SPACING } from '../../constants/theme';
import { HoldRowsContext } from '../../hooks/useHoldRows';
import { useScrollEdge } from '../../hooks/useScrollEdge';
import {
  AnimatedCell,
  HOLD_DURATION_MS,
  ListMotionContext,
  MOVE_DURATION_MS,
} from './AnimatedCell';

interface ListItem {
  key: string;
  /** Items of one type share recycled cells. */
  type: string;
}

interface AnimatedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement | null;
  header?: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  /** For items that change with every keystroke, where motion would flicker. */
  updatesInstantly?: boolean;
}

const NO_KEYS: ReadonlySet<string> = new Set();

const getItemKey = (item: ListItem) => item.key;
const getItemType = (item: ListItem) => item.type;

function getMissingKeys(items: readonly ListItem[], otherItems: readonly ListItem[]): Set<string> {
  const missingKeys = new Set(items.map(getItemKey));
  for (const { key } of otherItems) missingKeys.delete(key);
  return missingKeys;
}

/**
 * A virtualized list with the page margins. Rows slide when `items` changes.
 * `useHoldRows` delays that, so that a ticked task stays visible and no row moves under the finger.
 * A list that is not focused keeps its rows too: a hidden tab renders nothing, and the rows behind a
 * sheet move once the user can see them.
 */
export function AnimatedList<Item extends ListItem>({
  items,
  renderItem,
  header,
  scrollResetKey,
  updatesInstantly = false,
}: AnimatedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollEdgeProps = useScrollEdge();
  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [scrollResetKey],
  );

  const [holdCount, setHoldCount] = useState(0);
  const [visibleItems, setVisibleItems] = useState(items);
  const isFocused = useIsFocused();
  if (isFocused && holdCount === 0 && visibleItems !== items) setVisibleItems(items);

  useEffect(() => {
    if (holdCount === 0) return undefined;
    const timer = setTimeout(() => setHoldCount(0), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [holdCount]);

  const [settledItems, setSettledItems] = useState(items);
  useEffect(() => {
    const timer = setTimeout(() => setSettledItems(visibleItems), MOVE_DURATION_MS + 100);
    return () => clearTimeout(timer);
  }, [visibleItems]);

  const motion = {
    items: visibleItems,
    isMoving: !updatesInstantly && settledItems !== visibleItems,
    leavingKeys: holdCount === 0 ? NO_KEYS : getMissingKeys(visibleItems, items),
  };

  return (
    <HoldRowsContext value={() => setHoldCount((count) => count + 1)}>
      <ListMotionContext value={motion}>
        <FlashList
          {...scrollEdgeProps}
          ref={listRef}
          data={visibleItems}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          CellRendererComponent={AnimatedCell}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </ListMotionContext>
    </HoldRowsContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END_PADDING },
  header: { paddingHorizontal: SPACING.page },
  item: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
});
