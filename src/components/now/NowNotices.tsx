import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootState } from '../../store/rootReducer';
import { selectNowSections } from '../../store/selectors/nowSelectors';
import { Banner } from '../ui/Banner';
import { DetectionNotice } from './DetectionNotice';
import { LostFeatureNotice } from './LostFeatureNotice';
import { NextEventLine } from './NextEventLine';

function selectWaitsForNetwork(state: RootState): boolean {
  return selectNowSections(state).waitingSummary.placeCounts.some(
    ({ place }) => place.kind === 'online',
  );
}

/** The notices above the list. */
export function NowNotices(): ReactElement {
  const waitsForNetwork = useAppSelector(selectWaitsForNetwork);
  return (
    <View style={styles.notices}>
      <NextEventLine />
      {waitsForNetwork && (
        <Banner tone="neutral" icon={WifiOff} message="You're offline, so Online tasks wait." />
      )}
      <LostFeatureNotice />
      <DetectionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.gap },
});
