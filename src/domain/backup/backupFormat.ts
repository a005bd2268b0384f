import { toDayKey } from '../dates';
import type { AppData, Instant } from '../types';

export const BACKUP_FORMAT = 'hereabouts-backup';
export const BACKUP_VERSION = 1;

/** Indentation adds at most 45% to the 64 MiB that storage holds, so every backup is smaller. */
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface Backup {
  savedAt: Instant;
  data: AppData;
}

export function serializeBackup({ savedAt, data }: Backup): string {
  const { settings, contextState, alertLog, places, tasks } = data;
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, savedAt };
  const file = { ...header, settings, contextState, alertLog, places, tasks };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function getBackupFileName({ savedAt }: Backup): string {
  return `hereabouts-backup-${toDayKey(Date.parse(savedAt))}.json`;
}
