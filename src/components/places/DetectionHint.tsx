import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFeature } from '../../hooks/useFeature';
import { FeatureBanner } from '../settings/FeatureBanner';
import { Banner } from '../ui/Banner';

/** Offers to switch Location on, without which a pin has no effect. */
export function DetectionHint(): ReactElement | null {
  const { isEnabled, requestFeature } = useFeature('location');
  const isBlocked = useAppSelector((state) => state.device.featureBlockers.location !== undefined);
  if (isEnabled) return null;
  if (isBlocked) return <FeatureBanner feature="location" />;
  return (
    <Banner
      tone="accent"
      icon={LocateOff}
      message="Location is off, so this pin isn't detected."
      action={{ label: 'Switch on', onPress: requestFeature }}
    />
  );
}
