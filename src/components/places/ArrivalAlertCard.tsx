import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { getAlertPlaces } from '../../domain/arrivalAlerts';
import { MAX_MONITORED_REGIONS } from '../../domain/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import type { DialogRequest } from '../../hooks/useDialog';
import { useFeature } from '../../hooks/useFeature';
import type { PlaceForm } from '../../hooks/usePlaceForm';
import { FeatureBanner } from '../settings/FeatureBanner';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

const PIN_NOTICE: DialogRequest = {
  icon: MapPinPlus,
  title: 'Add a pin first',
  message: 'An arrival can only be noticed at a place that has a pin.',
  confirmLabel: 'OK',
  cancelLabel: null,
};

const LIMIT_NOTICE: DialogRequest = {
  icon: BellOff,
  title: 'No room for another alert',
  message: `Your phone can watch at most ${MAX_MONITORED_REGIONS} places. Switch off the alert of another place first.`,
  confirmLabel: 'OK',
  cancelLabel: null,
};

/** The place's alert switch, and what keeps the alert from working. */
export function ArrivalAlertCard({ form }: { form: PlaceForm }): ReactElement {
  const showDialog = useDialog();
  const alerts = useFeature('alerts');
  const isBlocked = useAppSelector((state) => state.device.featureBlockers.alerts !== undefined);
  const isOn = form.values.arrivalAlert && form.pin !== null;

  async function toggleAlert(): Promise<void> {
    if (isOn) form.setField('arrivalAlert', false);
    else if (!form.pin) await showDialog(PIN_NOTICE);
    else if (getAlertPlaces(form.otherPlaces).length >= MAX_MONITORED_REGIONS)
      await showDialog(LIMIT_NOTICE);
    else if (await alerts.requestFeature()) form.setField('arrivalAlert', true);
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon={BellRing}
          tone="warning"
          title="Arrival alert"
          subtitle={form.pin ? 'When you can do tasks here' : 'Needs a pin'}
          isOn={isOn}
          onToggle={toggleAlert}
        />
      </Card>
      <FeatureBanner feature="alerts" />
      {isOn && !alerts.isEnabled && !isBlocked && (
        <Banner
          tone="neutral"
          icon={BellOff}
          message="Arrival alerts are off for all places."
          action={{ label: 'Switch on', onPress: alerts.requestFeature }}
        />
      )}
    </>
  );
}
