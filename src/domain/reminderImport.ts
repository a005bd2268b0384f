import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from './limits';
import type { TaskChanges } from './tasks';
import { formatNumber, toSingleLine, truncateText } from './text';
import type { Reminder, Task } from './types';

export interface ImportResult {
  importedCount: number;
  existingCount: number;
}

/** The reminders that no task came from, each once. */
export function findNewReminders(
  reminders: readonly Reminder[],
  tasks: readonly Task[],
): Reminder[] {
  const remindersById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  for (const { sourceReminderId } of tasks) {
    if (sourceReminderId !== null) remindersById.delete(sourceReminderId);
  }
  return [...remindersById.values()];
}

/** A title that is too long is shortened, and kept whole at the top of the notes. */
export function toTaskFields(reminder: Reminder): TaskChanges & Pick<Task, 'title'> {
  const fullTitle = toSingleLine(reminder.title) || 'Untitled reminder';
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const notes = title === fullTitle ? reminder.notes : `${fullTitle}\n\n${reminder.notes}`.trim();
  return {
    title,
    notes: truncateText(notes, MAX_NOTES_LENGTH),
    dueAt: reminder.dueAt,
    sourceReminderId: reminder.id,
  };
}

export function formatImportResult({ importedCount, existingCount }: ImportResult): string {
  if (importedCount + existingCount === 0) return 'No open reminders to import';
  const imported = `${formatNumber(importedCount)} imported`;
  return existingCount > 0 ? `${imported}, ${formatNumber(existingCount)} already here` : imported;
}
