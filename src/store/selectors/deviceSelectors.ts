import type { LabelContext } from '../../domain/dateLabels';
import { toDayKey } from '../../domain/dates';
import type { PermissionName } from '../../services/PermissionGateway';
import type { RootState } from '../rootReducer';
import { createAppSelector } from './createAppSelector';

export const selectNowMs = (state: RootState): number => state.device.nowMs;

export const selectIsOnline = (state: RootState): boolean => state.device.isOnline;

export const selectToday = createAppSelector([selectNowMs], toDayKey);

export const selectLabelContext = createAppSelector(
  [selectToday, (state: RootState) => state.device.locale.uses24HourClock],
  (today, uses24HourClock): LabelContext => ({ today, uses24HourClock }),
);

export function selectIsGranted(state: RootState, name: PermissionName): boolean {
  return state.device.permissions[name]?.status === 'granted';
}
