import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { PageHeader } from '../components/ui/PageHeader';
import { Screen } from '../components/ui/Screen';
import { SPACING } from '../constants/theme';
import { useScrollEdge } from '../hooks/useScrollEdge';
import type { RootScreenProps } from '../navigation/routes';

const TOPICS = [
  {
    icon: Smartphone,
    tone: 'teal',
    title: 'Everything stays on this phone',
    text: 'Hereabouts has no account, server, ads or tracking. It sends nothing anywhere and collects nothing about you.',
  },
  {
    icon: LocateFixed,
    tone: 'accent',
    title: 'Location',
    text: 'Used only if you switch it on, to tell which of your places you are at. The app keeps your pins and the last place it detected, never a trail of where you have been.',
  },
  {
    icon: CalendarDays,
    tone: 'violet',
    title: 'Calendar and reminders',
    text: 'Read only if you switch them on, and never changed. Events are shown but not stored. Reminders you import become tasks.',
  },
  {
    icon: MapIcon,
    tone: 'warning',
    title: 'The map',
    text: 'Loads only after you tap “Show map”. Apple or Google serves it, and sees which area you look at.',
  },
  {
    icon: CloudOff,
    tone: 'rose',
    title: 'Backups',
    text: "Your tasks are not in your phone's cloud backup. To keep a copy or move to a new phone, use “Save a backup” in Settings. Anyone who has that file can read it.",
  },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  const scrollEdgeProps = useScrollEdge();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <PageHeader
        title="Privacy"
        leading={
          <Button
            label="Back"
            icon={ChevronLeft}
            variant="link"
            onPress={() => navigation.goBack()}
          />
        }
      />
      <ScrollView
        {...scrollEdgeProps}
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}
      >
        {TOPICS.map(({ text, ...topic }) => (
          <Card key={topic.title}>
            <ListRow {...topic} />
            <AppText color="textSecondary" style={styles.text}>
              {text}
            </AppText>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
  text: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
