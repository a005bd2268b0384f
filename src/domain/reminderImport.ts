import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from './limits';
import type { TaskChanges } from './tasks';
import { countCharacters, formatCount, formatNumber, toSingleLine, truncateText } from './text';
import type { Reminder, Task } from './types';

export interface ImportResult {
  importedCount: number;
  existingCount: number;
  /** Imported tasks whose notes had to be cut. */
  shortenedCount: number;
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

function getFullTitle(reminder: Reminder): string {
  return toSingleLine(reminder.title) || 'Untitled reminder';
}

/** A title that is too long is kept whole at the top of the notes. */
function getFullNotes(reminder: Reminder): string {
  const title = getFullTitle(reminder);
  return countCharacters(title) > MAX_TITLE_LENGTH
    ? `${title}\n\n${reminder.notes}`.trim()
    : reminder.notes;
}

export function hasOverlongNotes(reminder: Reminder): boolean {
  return countCharacters(getFullNotes(reminder)) > MAX_NOTES_LENGTH;
}

export function toTaskFields(reminder: Reminder): TaskChanges & Pick<Task, 'title'> {
  return {
    title: truncateText(getFullTitle(reminder), MAX_TITLE_LENGTH),
    notes: truncateText(getFullNotes(reminder), MAX_NOTES_LENGTH),
    dueAt: reminder.dueAt,
    sourceReminderId: reminder.id,
  };
}

export function formatImportResult({
  importedCount,
  existingCount,
  shortenedCount,
}: ImportResult): string {
  if (importedCount + existingCount === 0) return 'No open reminders to import';
  const existing = existingCount > 0 ? `, ${formatNumber(existingCount)} already here` : '';
  const shortened =
    shortenedCount > 0
      ? `. ${formatCount(shortenedCount, 'very long note was', 'very long notes were')} cut; Reminders has the full text.`
      : '';
  return `${formatNumber(importedCount)} imported${existing}${shortened}`;
}
