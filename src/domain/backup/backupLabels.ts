import { format } from 'date-fns/format';
import { formatDateValue } from '../dateLabels';
import type { LabelContext } from '../dateLabels';
import { formatCount } from '../text';
import type { AppData, Instant } from '../types';
import type { Backup } from './backupFormat';

/** "12 tasks and 4 places". */
export function formatContents({ tasks, places }: Pick<AppData, 'tasks' | 'places'>): string {
  return `${formatCount(tasks.length, 'task')} and ${formatCount(places.length, 'place')}`;
}

export function formatLastBackup(lastBackupAt: Instant | null, context: LabelContext): string {
  return lastBackupAt === null
    ? 'No backup made yet'
    : `Last made ${formatDateValue(lastBackupAt, context)}`;
}

export function formatBackupSummary({ savedAt, data }: Backup): string {
  return `It was made on ${format(new Date(savedAt), 'd MMMM yyyy')} and holds ${formatContents(data)}.`;
}
