import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { CalendarSource } from '../services/CalendarSource';
import { withTimeout } from '../services/withTimeout';
import { selectIsGranted } from '../store/selectors/deviceSelectors';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

export interface CalendarQuery<Item> {
  status: 'off' | 'loading' | 'ready' | 'failed';
  /** Empty unless the status is `ready`. */
  items: readonly Item[];
  retry: () => void;
}

const NO_ITEMS: readonly never[] = [];

/**
 * Reads from the device calendar while the overlay is on: when `queryKey` changes, when the screen
 * comes into view, and on resume. The reply to a superseded read is dropped.
 */
export function useCalendarQuery<Item>(
  queryKey: string,
  readItems: (calendarSource: CalendarSource) => Promise<Item[]>,
): CalendarQuery<Item> {
  const { calendarSource } = useServices();
  const isFocused = useIsFocused();
  const isEnabled = useAppSelector((state) => state.settings.calendarEnabled);
  const isGranted = useAppSelector((state) => selectIsGranted(state, 'calendar'));
  const resumeCount = useAppSelector((state) => state.device.resumeCount);
  const [retryCount, setRetryCount] = useState(0);
  const [reply, setReply] = useState<{ requestKey: string; items: Item[] | null } | null>(null);

  const requestKey = `${retryCount}/${queryKey}`;
  const canRead = isEnabled && isGranted && isFocused;
  const readLatestItems = useEffectEvent(() => withTimeout(readItems(calendarSource)));

  useEffect(() => {
    let isCurrent = canRead;
    if (isCurrent) {
      void readLatestItems()
        .catch(() => null)
        .then((items) => isCurrent && setReply({ requestKey, items }));
    }
    return () => {
      isCurrent = false;
    };
  }, [canRead, requestKey, resumeCount]);

  const retry = () => setRetryCount(retryCount + 1);
  if (!isEnabled) return { status: 'off', items: NO_ITEMS, retry };
  if (reply?.requestKey !== requestKey) return { status: 'loading', items: NO_ITEMS, retry };
  return { status: reply.items ? 'ready' : 'failed', items: reply.items ?? NO_ITEMS, retry };
}
