import { format } from 'date-fns/format';
import { formatDateValue } from '../dateLabels';
import type { LabelContext } from '../dateLabels';
import { formatCount } from '../text';
import type { AppData, Instant } from '../types';
import type { Backup } from './backupFormat';

export interface RestoreResult {
  data: AppData;
  /** Whether a feature that is on in the backup is off on this phone. */
  hasDisabledFeature: boolean;
}

/** "12 tasks and 4 places". */
export function formatContents({ tasks, places }: Pick<AppData, 'tasks' | 'places'>): string {
  return `${formatCount(tasks.length, 'task')} and ${formatCount(places.length, 'place')}`;
}

export function formatLastBackup(lastBackupAt: Instant | null, context: LabelContext): string {
  return lastBackupAt === null
    ? 'No backup made yet'
    : `Last shared ${formatDateValue(lastBackupAt, context)}`;
}

export function formatBackupSummary({ savedAt, data }: Backup): string {
  return `It was made on ${format(new Date(savedAt), 'd MMMM yyyy')} and holds ${formatContents(data)}.`;
}

export function formatRestoreResult({ data, hasDisabledFeature }: RestoreResult): string {
  const summary = `Restored ${formatContents(data)}.`;
  return hasDisabledFeature ? `${summary} Features that need permission were left off.` : summary;
}

/** Fits the two lines of a toast on a narrow phone. */
export function formatShortRestoreResult(result: RestoreResult): string {
  return result.hasDisabledFeature
    ? 'Restored. Turn features on in Settings.'
    : formatRestoreResult(result);
}
