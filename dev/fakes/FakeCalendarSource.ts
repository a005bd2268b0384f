import { getDueMs, getStartMs } from '../../src/domain/dates';
import type { CalendarEvent, DeviceCalendar, Reminder } from '../../src/domain/types';
import type { CalendarSource, TimeRange } from '../../src/services/CalendarSource';
import type { FakeDevice } from './FakeDevice';

export class FakeCalendarSource implements CalendarSource {
  constructor(private readonly device: FakeDevice) {}

  get supportsReminders(): boolean {
    return this.device.state.supportsReminders;
  }

  async listCalendars(): Promise<DeviceCalendar[]> {
    await this.device.applyFault('calendar');
    return this.device.state.calendars;
  }

  async listEvents(calendarIds: readonly string[], range: TimeRange): Promise<CalendarEvent[]> {
    await this.device.applyFault('calendar');
    return this.device.state.events.filter(
      (event) =>
        calendarIds.includes(event.calendarId) &&
        getStartMs(event.start) < range.endMs &&
        getDueMs(event.end) >= range.startMs,
    );
  }

  async listOpenReminders(): Promise<Reminder[]> {
    await this.device.applyFault('calendar');
    return this.device.state.reminders;
  }
}
