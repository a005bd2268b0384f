import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { formatEventTime, getEventTitle } from '../../domain/events';
import type { CalendarEvent, DayKey } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectLabelContext } from '../../store/selectors/deviceSelectors';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { getCalendarColor } from './dayMarks';

// Faint enough that the text keeps its contrast on any calendar color.
const TINT_OPACITY = 0.1;

export function EventRow({ event, day }: { event: CalendarEvent; day: DayKey }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { uses24HourClock } = useAppSelector(selectLabelContext);
  const backgroundColor = getCalendarColor(event.calendarColor, colors);
  const title = getEventTitle(event);
  const subtitle = [formatEventTime(event, day, uses24HourClock), event.location]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      label={`${title}, ${subtitle}, event`}
      onPress={() => navigation.navigate('EventDetails', { event })}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor, opacity: TINT_OPACITY }]} />
      <View style={[styles.bar, { backgroundColor }]} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    overflow: 'hidden',
    paddingHorizontal: SPACING.card,
    paddingVertical: 12,
    borderRadius: RADII.card,
  },
  bar: { width: 4, borderRadius: RADII.round },
  text: { flex: 1, gap: 2 },
});
