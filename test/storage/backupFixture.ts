import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const BACKUP_TEXT = readFileSync(join(__dirname, '../fixtures/backup-v1.json'), 'utf8');

/** The text of the fixture after `editFile` has mutated its parsed JSON. */
export function editBackup(editFile) {
  const file = JSON.parse(BACKUP_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

/** The data that both version 1 fixtures hold, read without the app's parser. */
export function getFixtureData() {
  const { tasks, places, contextState, settings, alertLog } = JSON.parse(BACKUP_TEXT);
  return { tasks, places, contextState, settings, alertLog };
}

export function createPickedFile(text) {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}
