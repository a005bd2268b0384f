import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { deviceChanged } from '../../store/slices/deviceSlice';
import { FeatureBanner } from '../settings/FeatureBanner';

/** Location and alerts work unseen, so Now says when the device has switched one off. */
export function LostFeatureNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const feature = useAppSelector(({ device }) =>
    device.lostFeatures.findLast(
      (lostFeature) => lostFeature === 'location' || lostFeature === 'alerts',
    ),
  );
  if (!feature) return null;
  return (
    <FeatureBanner
      feature={feature}
      onDismiss={() => dispatch(deviceChanged({ lostFeatures: [] }))}
    />
  );
}
