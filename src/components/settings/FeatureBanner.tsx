import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFeature } from '../../hooks/useFeature';
import { useSystemSettingsAction } from '../../hooks/useSystemSettingsAction';
import type { Feature } from '../../store/slices/deviceSlice';
import { Banner } from '../ui/Banner';
import { BLOCKER_MESSAGES } from './blockerMessages';

interface FeatureBannerProps {
  feature: Feature;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says why `feature` was switched off, when the device and not the user did it. */
export function FeatureBanner({
  feature,
  onDismiss,
  style,
}: FeatureBannerProps): ReactElement | null {
  const settingsAction = useSystemSettingsAction();
  const { requestFeature } = useFeature(feature);
  const blocker = useAppSelector((state) => state.device.featureBlockers[feature]);
  if (!blocker) return null;
  const action =
    blocker === 'regionRegistration'
      ? { label: 'Try again', onPress: requestFeature }
      : settingsAction;
  return (
    <Banner
      tone="warning"
      message={BLOCKER_MESSAGES[blocker]}
      action={action}
      onDismiss={onDismiss}
      style={style}
    />
  );
}
