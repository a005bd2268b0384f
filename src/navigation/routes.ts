import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlanSegment } from '../domain/planSections';
import type { CalendarEvent, DateField, DayKey } from '../domain/types';

export type TabParams = {
  Now: undefined;
  Plan: { segment?: PlanSegment; showsDone?: boolean } | undefined;
  Calendar: undefined;
  Places: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Creates a task, with `dueAt` prefilled, unless `taskId` is given. */
  TaskEditor: { taskId?: string; dueAt?: DayKey };
  ContextPicker: undefined;
  Later: { taskId: string };
  Reschedule: { taskIds: string[] };
  TaskDate: { taskId: string; field: DateField };
  TaskPlace: { taskId: string };
  Search: undefined;
  EventDetails: { event: CalendarEvent };
  CalendarChoice: undefined;
  /** Creates a place unless `placeId` is given. */
  PlaceEditor: { placeId?: string; pinsCurrentLocation?: boolean };
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
