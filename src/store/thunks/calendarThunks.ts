import { v4 as createUuid } from 'uuid';
import { findNewReminders, hasOverlongNotes, toTaskFields } from '../../domain/reminderImport';
import type { ImportResult } from '../../domain/reminderImport';
import { createTask } from '../../domain/tasks';
import type { DeviceCalendar, Reminder } from '../../domain/types';
import { UserError } from '../../domain/UserError';
import { withTimeout } from '../../services/withTimeout';
import { selectAnywherePlace } from '../selectors/placeSelectors';
import { selectAllTasks } from '../selectors/taskSelectors';
import { tasksSaved } from '../slices/tasksSlice';
import type { AppThunk } from '../types';

/** Adds the open reminders that are not here yet, in one write. */
export function importReminders(): AppThunk<Promise<ImportResult>> {
  return async (_dispatch, _getState, { services, commitChange }) => {
    const reminders = await withTimeout(services.calendarSource.listOpenReminders()).catch(() => {
      throw new UserError("Couldn't read your reminders. Nothing was imported.");
    });
    let newReminders: Reminder[] = [];
    await commitChange((state) => {
      const placeId = selectAnywherePlace(state).id;
      const nowMs = services.clock.getNowMs();
      newReminders = findNewReminders(reminders, selectAllTasks(state));
      // Consecutive creation times keep the order that the tasks had in Reminders.
      const tasks = newReminders.map((reminder, index) =>
        createTask(createUuid(), { ...toTaskFields(reminder), placeId }, nowMs + index),
      );
      return [tasksSaved(tasks)];
    });
    return {
      importedCount: newReminders.length,
      existingCount: reminders.length - newReminders.length,
      shortenedCount: newReminders.filter(hasOverlongNotes).length,
    };
  };
}

export function listCalendars(): AppThunk<Promise<DeviceCalendar[]>> {
  return (_dispatch, _getState, { services }) =>
    withTimeout(services.calendarSource.listCalendars()).catch(() => {
      throw new UserError("Couldn't read your calendars. Try again.");
    });
}
