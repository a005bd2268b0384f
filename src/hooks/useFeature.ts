import BellRing from 'lucide-react-native/icons/bell-ring';
import { FEATURE_SETTINGS, findFeatureBlocker } from '../store/featureRequirements';
import type { Feature } from '../store/slices/deviceSlice';
import { disableFeature, enableFeature } from '../store/thunks/featureThunks';
import { useAppSelector } from './useAppStore';
import { useDialog } from './useDialog';
import type { DialogRequest } from './useDialog';
import { useRunChange } from './useRunChange';

interface FeatureSwitch {
  isEnabled: boolean;
  /** Requests what the feature needs, and resolves to whether it is on afterwards. */
  requestFeature: () => Promise<boolean>;
  toggleFeature: () => void;
}

const ALERT_EXPLANATION: DialogRequest = {
  icon: BellRing,
  title: 'Get an alert when you arrive',
  message:
    'To notice an arrival while it is closed, Hereabouts needs notifications and location access set to “Always”. Your location never leaves this phone.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

export function useFeature(feature: Feature): FeatureSwitch {
  const runChange = useRunChange();
  const showDialog = useDialog();
  const isEnabled = useAppSelector((state) => state.settings[FEATURE_SETTINGS[feature]]);
  const needsPermission = useAppSelector(
    (state) => findFeatureBlocker(feature, state.device.permissions) !== null,
  );

  async function requestFeature(): Promise<boolean> {
    if (isEnabled) return true;
    const needsExplanation = feature === 'alerts' && needsPermission;
    if (needsExplanation && !(await showDialog(ALERT_EXPLANATION))) return false;
    const result = await runChange(enableFeature(feature));
    return result.isStored && result.value;
  }

  return {
    isEnabled,
    requestFeature,
    toggleFeature: () => void (isEnabled ? runChange(disableFeature(feature)) : requestFeature()),
  };
}
