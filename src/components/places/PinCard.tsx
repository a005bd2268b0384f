import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useCurrentLocationPin } from '../../hooks/useCurrentLocationPin';
import type { PinFailure } from '../../hooks/useCurrentLocationPin';
import type { PlaceForm } from '../../hooks/usePlaceForm';
import { useSystemSettingsAction } from '../../hooks/useSystemSettingsAction';
import { BLOCKER_MESSAGES } from '../settings/blockerMessages';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CoordinateFields } from './CoordinateFields';
import { DetectionHint } from './DetectionHint';
import { PinPreview } from './PinPreview';
import { RadiusSlider } from './RadiusSlider';

const FAILURE_MESSAGES: Record<PinFailure, string> = {
  denied: BLOCKER_MESSAGES.location,
  timeout: 'Finding your location took too long. Try again outdoors or near a window.',
  unavailable: "Couldn't get your location. Check that location services are on.",
  inaccurate: 'Your location is too imprecise for a pin. Check that precise location is on.',
};

interface PinCardProps {
  form: PlaceForm;
  locatesOnMount: boolean;
}

export function PinCard({ form, locatesOnMount }: PinCardProps): ReactElement {
  const settingsAction = useSystemSettingsAction();
  const { isLocating, failure, requestFix } = useCurrentLocationPin(form, locatesOnMount);

  return (
    <Card>
      <PinPreview form={form} />
      <View style={styles.content}>
        <View style={styles.buttons}>
          <Button
            label={isLocating ? 'Locating…' : 'Use current location'}
            icon={LocateFixed}
            variant="link"
            isBusy={isLocating}
            onPress={requestFix}
          />
          {form.pin && (
            <Button
              label="Remove pin"
              icon={MapPinOff}
              isIconOnly
              variant="plain"
              onPress={() => form.setPin(null)}
            />
          )}
        </View>
        {failure && (
          <Banner
            tone="warning"
            message={FAILURE_MESSAGES[failure]}
            action={failure === 'denied' ? settingsAction : undefined}
          />
        )}
        {form.pin && !failure && <DetectionHint />}
        <CoordinateFields form={form} />
        <RadiusSlider
          radiusM={form.values.radiusM}
          onChange={(radiusM) => form.setField('radiusM', radiusM)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SPACING.card, paddingVertical: 6 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -10,
    marginBottom: -6,
  },
});
