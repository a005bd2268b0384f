import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getAlertPlaces } from '../../domain/arrivalAlerts';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDeviceCalendars } from '../../hooks/useDeviceCalendars';
import { useFeature } from '../../hooks/useFeature';
import { useServices } from '../../hooks/useServices';
import type { RootState } from '../../store/rootReducer';
import type { Feature } from '../../store/slices/deviceSlice';
import { CardGroup } from '../ui/CardGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { FeatureBanner } from './FeatureBanner';

const FEATURE_ROWS = {
  location: { icon: LocateFixed, tone: 'accent', title: 'Location' },
  alerts: { icon: BellRing, tone: 'warning', title: 'Arrival alerts' },
  calendar: { icon: CalendarDays, tone: 'violet', title: 'Calendar overlay' },
  reminders: { icon: ListChecks, tone: 'success', title: 'Reminder import' },
} as const;

function selectLocationSubtitle({ settings, device }: RootState): string {
  const isApproximate = settings.locationEnabled && device.permissions.location?.isApproximate;
  return isApproximate
    ? 'Needs precise location to detect places'
    : 'Pick your place automatically';
}

function selectAlertsSubtitle({ settings, places }: RootState): string {
  if (!settings.alertsEnabled) return 'A nudge when you reach a place';
  const placeCount = getAlertPlaces(places).length;
  return placeCount > 0
    ? `On for ${formatCount(placeCount, 'place')}`
    : 'Next, switch one on in Places';
}

function FeatureRow({ feature, subtitle }: { feature: Feature; subtitle: string }): ReactElement {
  const { isEnabled, toggleFeature } = useFeature(feature);
  return (
    <View>
      <SwitchRow
        {...FEATURE_ROWS[feature]}
        subtitle={subtitle}
        isOn={isEnabled}
        onToggle={toggleFeature}
      />
      <FeatureBanner feature={feature} style={styles.banner} />
    </View>
  );
}

function CalendarChoiceRow(): ReactElement {
  const navigation = useNavigation();
  const { status, items: calendars } = useDeviceCalendars();
  const calendarIds = useAppSelector((state) => state.settings.calendarIds);
  const shownCount = calendars.filter(({ id }) => calendarIds.includes(id)).length;
  return (
    <ListRow
      icon={Layers}
      tone="neutral"
      title="Calendars"
      subtitle={
        status === 'ready'
          ? `${shownCount} of ${formatCount(calendars.length, 'calendar')} shown`
          : 'Choose which ones show'
      }
      onPress={() => navigation.navigate('CalendarChoice')}
    />
  );
}

export function FeatureGroup(): ReactElement {
  const { supportsReminders } = useServices().calendarSource;
  const isCalendarEnabled = useAppSelector((state) => state.settings.calendarEnabled);
  const locationSubtitle = useAppSelector(selectLocationSubtitle);
  const alertsSubtitle = useAppSelector(selectAlertsSubtitle);
  return (
    <CardGroup>
      <FeatureRow feature="location" subtitle={locationSubtitle} />
      <FeatureRow feature="alerts" subtitle={alertsSubtitle} />
      <FeatureRow feature="calendar" subtitle="See meetings beside tasks" />
      {isCalendarEnabled && <CalendarChoiceRow />}
      {supportsReminders && <FeatureRow feature="reminders" subtitle="Bring in open reminders" />}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.card, marginBottom: SPACING.card },
});
