import type { FeatureBlocker } from '../../store/slices/deviceSlice';

export const BLOCKER_MESSAGES: Record<FeatureBlocker, string> = {
  location: 'Location access is off.',
  backgroundLocation: 'Alerts need location access set to “Always”.',
  approximateLocation: 'Alerts need precise location.',
  notifications: 'Notifications are turned off.',
  calendar: 'Calendar access is off.',
  reminders: 'Reminders access is off.',
  regionRegistration: 'Arrival alerts are off. Check location services.',
};
