import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DataGroup } from '../components/settings/DataGroup';
import { FeatureGroup } from '../components/settings/FeatureGroup';
import { CardGroup } from '../components/ui/CardGroup';
import { GroupLabel } from '../components/ui/GroupLabel';
import { ListRow } from '../components/ui/ListRow';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import type { Segment } from '../components/ui/SegmentedControl';
import { TabScreen } from '../components/ui/TabScreen';
import { LIST_END_PADDING, SPACING } from '../constants/theme';
import type { ThemePreference } from '../domain/types';
import { useAppSelector } from '../hooks/useAppStore';
import { useRunChange } from '../hooks/useRunChange';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { useServices } from '../hooks/useServices';
import { changeSettings } from '../store/thunks/settingsThunks';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const scrollEdgeProps = useScrollEdge();
  const navigation = useNavigation();
  const { appVersion } = useServices().appHost;
  const runChange = useRunChange();
  const themePreference = useAppSelector((state) => state.settings.theme);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <TabScreen>
      <ScreenHeader title="Settings" subtitle="Your tasks stay on this phone" />
      <ScrollView {...scrollEdgeProps} ref={scrollRef} contentContainerStyle={styles.content}>
        <GroupLabel>Features</GroupLabel>
        <FeatureGroup />
        <GroupLabel>Appearance</GroupLabel>
        <SegmentedControl
          label="Appearance"
          segments={THEME_SEGMENTS}
          value={themePreference}
          onChange={(theme) => runChange(changeSettings({ theme }))}
        />
        <GroupLabel>Your data</GroupLabel>
        <DataGroup />
        <GroupLabel>About</GroupLabel>
        <CardGroup>
          <ListRow
            icon={ShieldCheck}
            tone="teal"
            title="Privacy"
            subtitle="No account, no tracking"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={Info}
            tone="neutral"
            title="Hereabouts"
            subtitle={`Version ${appVersion}`}
          />
        </CardGroup>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: LIST_END_PADDING },
});
