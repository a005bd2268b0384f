import type { AlertLog, ContextState, Settings } from '../types';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import type { Backup } from './backupFormat';
import {
  BOOLEAN,
  createEnumType,
  createIntegerType,
  ID,
  INSTANT,
  isJsonObject,
  OPTIONAL_INSTANT,
  OPTIONAL_STRING,
  STRING_ARRAY,
} from './fieldTypes';
import { readPlaces } from './readPlaces';
import { readTasks } from './readTasks';
import { RecordReader } from './RecordReader';
import { RestoreError } from './RestoreError';

const FOREIGN_FILE_REASON = "This file isn't a Hereabouts backup.";

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new RestoreError('This file is empty.');
  try {
    return JSON.parse(json);
  } catch {
    throw new RestoreError(
      json.startsWith('{')
        ? 'This file is incomplete or damaged. Try another copy of it.'
        : FOREIGN_FILE_REASON,
    );
  }
}

function readSettings(reader: RecordReader): Settings {
  return {
    onboardingDone: reader.readField('onboardingDone', BOOLEAN),
    presetId: reader.readField('presetId', createEnumType(['work', 'study', 'daily', 'none'])),
    locationEnabled: reader.readField('locationEnabled', BOOLEAN),
    alertsEnabled: reader.readField('alertsEnabled', BOOLEAN),
    calendarEnabled: reader.readField('calendarEnabled', BOOLEAN),
    remindersEnabled: reader.readField('remindersEnabled', BOOLEAN),
    calendarIds: reader.readField('calendarIds', STRING_ARRAY),
    theme: reader.readField('theme', createEnumType(['system', 'light', 'dark'])),
    mapEnabled: reader.readField('mapEnabled', BOOLEAN),
    lastBackupAt: reader.readField('lastBackupAt', OPTIONAL_INSTANT),
  };
}

// The context and the alert log may name a deleted place, so their place ids are not checked.
function readContextState(reader: RecordReader): ContextState {
  return {
    mode: reader.readField('mode', createEnumType(['auto', 'manual'])),
    manualPlaceId: reader.readField('manualPlaceId', OPTIONAL_STRING),
    manualUntil: reader.readField('manualUntil', OPTIONAL_INSTANT),
    lastAutoPlaceId: reader.readField('lastAutoPlaceId', OPTIONAL_STRING),
    lastFixAt: reader.readField('lastFixAt', OPTIONAL_INSTANT),
  };
}

function readAlertEntry(reader: RecordReader): AlertLog {
  return {
    id: reader.readField('id', ID),
    placeId: reader.readField('placeId', ID),
    firedAt: reader.readField('firedAt', INSTANT),
  };
}

/**
 * Validates the whole file, drops unknown fields and converts instants to UTC.
 * Throws a `RestoreError` that names the first problem.
 */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  if (!isJsonObject(json) || json.format !== BACKUP_FORMAT) {
    throw new RestoreError(FOREIGN_FILE_REASON);
  }
  const file = new RecordReader(json, () => 'the file');
  if (file.readField('version', createIntegerType(1)) > BACKUP_VERSION) {
    throw new RestoreError(
      'This backup was made by a newer version of Hereabouts. Update the app to restore it.',
    );
  }

  const places = readPlaces(file);
  return {
    savedAt: file.readField('savedAt', INSTANT),
    data: {
      places,
      tasks: readTasks(file, places),
      contextState: readContextState(file.readRecord('contextState')),
      settings: readSettings(file.readRecord('settings')),
      alertLog: file.readRecords('alertLog', 'alert').map(readAlertEntry),
    },
  };
}
