import { Platform } from 'react-native';
import { createPermissionMock } from './permissionMock';

export const EntityTypes = { EVENT: 'event', REMINDER: 'reminder' };
export const ReminderStatus = { COMPLETED: 'completed', INCOMPLETE: 'incomplete' };

export const calendarPermission = createPermissionMock();
export const remindersPermission = createPermissionMock();

function createDevice() {
  return { calendars: [], events: [], reminderLists: [] };
}

export const device = createDevice();
beforeEach(() => {
  Object.assign(device, createDevice());
});

function assertRemindersAvailable() {
  if (Platform.OS !== 'ios') throw new Error('Reminders are not available on Android');
}

/** A native object has no fields of its own, so spreading one copies nothing. */
function toNativeObject(fields) {
  return Object.create(fields);
}

export const getCalendarPermissions = calendarPermission.get;
export const requestCalendarPermissions = calendarPermission.request;

export async function getRemindersPermissions() {
  assertRemindersAvailable();
  return remindersPermission.get();
}

export async function requestRemindersPermissions() {
  assertRemindersAvailable();
  return remindersPermission.request();
}

function createReminderCalendar(reminders) {
  return {
    async listReminders(_startDate, _endDate, status) {
      assertRemindersAvailable();
      return reminders
        .filter((reminder) => status !== ReminderStatus.INCOMPLETE || !reminder.completed)
        .map(toNativeObject);
    },
  };
}

export async function getCalendars(entityType) {
  if (Platform.OS === 'ios' && entityType !== EntityTypes.EVENT) {
    remindersPermission.assertGranted();
    return device.reminderLists.map(createReminderCalendar);
  }
  calendarPermission.assertGranted();
  return device.calendars.map(toNativeObject);
}

export async function listEvents(calendarIds, startDate, endDate) {
  calendarPermission.assertGranted();
  return device.events
    .filter((event) => calendarIds.length === 0 || calendarIds.includes(event.calendarId))
    .filter((event) => new Date(event.startDate) <= endDate && new Date(event.endDate) >= startDate)
    .map(toNativeObject);
}
