import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootState } from '../../store/rootReducer';
import { selectNowSections } from '../../store/selectors/nowSelectors';
import { selectCurrentPlace, selectPinnedPlaces } from '../../store/selectors/placeSelectors';
import { FeatureBanner } from '../settings/FeatureBanner';
import { Banner } from '../ui/Banner';
import { NextEventLine } from './NextEventLine';
import { PinOffer } from './PinOffer';

function selectNeedsPin(state: RootState): boolean {
  return selectCurrentPlace(state).mode === 'auto' && selectPinnedPlaces(state).length === 0;
}

function selectWaitsForNetwork(state: RootState): boolean {
  return selectNowSections(state).waitingSummary.placeCounts.some(
    ({ place }) => place.kind === 'online',
  );
}

/** What else shapes this moment: the next event, a lost network, failed alerts, and places that lack a pin. */
export function NowNotices(): ReactElement {
  const needsPin = useAppSelector(selectNeedsPin);
  const waitsForNetwork = useAppSelector(selectWaitsForNetwork);
  const haveAlertsFailed = useAppSelector(
    (state) => state.device.featureBlockers.alerts === 'regionRegistration',
  );
  return (
    <View style={styles.notices}>
      <NextEventLine />
      {waitsForNetwork && (
        <Banner tone="neutral" icon={WifiOff} message="You're offline, so Online tasks wait." />
      )}
      {haveAlertsFailed && <FeatureBanner feature="alerts" />}
      {needsPin && <PinOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.gap },
});
