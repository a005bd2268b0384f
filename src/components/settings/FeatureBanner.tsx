import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFeature } from '../../hooks/useFeature';
import { useServices } from '../../hooks/useServices';
import type { Feature, FeatureBlocker } from '../../store/slices/deviceSlice';
import { Banner } from '../ui/Banner';

export const BLOCKER_MESSAGES: Record<FeatureBlocker, string> = {
  location: 'Location access is turned off.',
  backgroundLocation: 'Alerts need location access set to “Always”.',
  approximateLocation: 'Alerts need precise location.',
  notifications: 'Notifications are turned off.',
  calendar: 'Calendar access is turned off.',
  reminders: 'Reminders access is turned off.',
  regionRegistration:
    "Arrival alerts are off: this phone couldn't watch your places. Check that location services are on.",
};

interface FeatureBannerProps {
  feature: Feature;
  style?: StyleProp<ViewStyle>;
}

/** Says why `feature` was switched off, when the device and not the user did it. */
export function FeatureBanner({ feature, style }: FeatureBannerProps): ReactElement | null {
  const { permissionGateway } = useServices();
  const { enable } = useFeature(feature);
  const blocker = useAppSelector((state) => state.device.featureBlockers[feature]);
  if (!blocker) return null;
  const action =
    blocker === 'regionRegistration'
      ? { label: 'Try again', onPress: enable }
      : { label: 'Open settings', onPress: () => permissionGateway.openSystemSettings() };
  return (
    <Banner tone="warning" message={BLOCKER_MESSAGES[blocker]} action={action} style={style} />
  );
}
