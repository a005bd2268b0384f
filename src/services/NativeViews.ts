import type { ComponentType } from 'react';
import type { Coordinate } from '../domain/types';

export interface TimePickerProps {
  value: Date;
  uses24HourClock: boolean;
  /** An inline picker also reports `value` when it appears, since it has no confirm button. */
  onChange: (value: Date) => void;
  /** Called when a picker that is a system dialog closes. An inline picker never calls it. */
  onClose: () => void;
}

export interface PinMapProps {
  pin: Coordinate | null;
  radiusM: number;
  /** `#RRGGBB` color of the pin and its circle. */
  color: string;
  isDark: boolean;
  onMovePin: (coordinate: Coordinate) => void;
}

export interface NativeViews {
  TimePicker: ComponentType<TimePickerProps>;
  /** A map that fills its parent, or null where the device cannot show one. */
  PinMap: ComponentType<PinMapProps> | null;
}
