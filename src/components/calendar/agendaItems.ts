import type { AgendaEntry, EventEntry, TaskEntry } from '../../domain/agenda';

export type AgendaItem =
  | ({ type: 'task'; key: string } & TaskEntry)
  | ({ type: 'event'; key: string } & EventEntry)
  | { type: 'currentTime' | 'empty'; key: string };

/** `nowMs` is null unless the day is today, which gets the current-time line. */
export function buildAgendaItems(
  entries: readonly AgendaEntry[],
  nowMs: number | null,
): AgendaItem[] {
  if (entries.length === 0) return [{ type: 'empty', key: 'empty' }];
  const items = entries.map((entry): AgendaItem =>
    'task' in entry
      ? { type: 'task', key: entry.task.id, ...entry }
      : { type: 'event', key: `event/${entry.event.id}`, ...entry },
  );
  if (nowMs !== null) {
    const begunCount = entries.filter(({ timeMs }) => timeMs === null || timeMs <= nowMs).length;
    items.splice(begunCount, 0, { type: 'currentTime', key: 'currentTime' });
  }
  return items;
}
