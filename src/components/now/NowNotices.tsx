import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootState } from '../../store/rootReducer';
import { selectNowSections } from '../../store/selectors/nowSelectors';
import { FeatureBanner } from '../settings/FeatureBanner';
import { Banner } from '../ui/Banner';
import { DetectionNotice } from './DetectionNotice';
import { NextEventLine } from './NextEventLine';

function selectWaitsForNetwork(state: RootState): boolean {
  return selectNowSections(state).waitingSummary.placeCounts.some(
    ({ place }) => place.kind === 'online',
  );
}

/** What else shapes this moment: the next event, a lost network, failed alerts, and place detection. */
export function NowNotices(): ReactElement {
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
      <DetectionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.gap },
});
