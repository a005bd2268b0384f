import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSystemSettingsAction } from '../../hooks/useSystemSettingsAction';
import {
  selectCurrentPlace,
  selectIsFallbackOverride,
  selectPinnedPlaces,
} from '../../store/selectors/placeSelectors';
import { Banner } from '../ui/Banner';
import { PinOffer } from './PinOffer';

/** Says why automatic mode cannot detect a place, and offers the remedy. */
export function DetectionNotice(): ReactElement | null {
  const settingsAction = useSystemSettingsAction();
  const isAutomatic = useAppSelector((state) => selectCurrentPlace(state).mode === 'auto');
  const isFallback = useAppSelector(selectIsFallbackOverride);
  const hasPins = useAppSelector((state) => selectPinnedPlaces(state).length > 0);
  const isApproximate = useAppSelector((state) => state.device.permissions.location?.isApproximate);
  const isFixMissing = useAppSelector((state) => state.device.isFixMissing);

  if (!isAutomatic && !isFallback) return null;
  if (isApproximate) {
    return (
      <Banner
        tone="warning"
        icon={LocateOff}
        message="Detecting your place needs precise location."
        action={settingsAction}
      />
    );
  }
  if (!hasPins) return <PinOffer />;
  if (!isFallback || !isFixMissing) return null;
  return <Banner tone="neutral" icon={LocateOff} message="Couldn't find you. Trying again soon." />;
}
