import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/theme';
import { getStartMs } from '../../domain/dates';
import { addCalendarMonths, getMonthStart, getMonthWeeks } from '../../domain/months';
import type { DayKey } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/selectors/deviceSelectors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DayCell } from './DayCell';
import type { DayMarks } from './DayCell';

interface MonthCardProps {
  /** The first day of the month to show. */
  month: DayKey;
  selectedDay: DayKey;
  onChangeMonth: (month: DayKey) => void;
  onSelectDay: (day: DayKey) => void;
  isDaySelectable?: (day: DayKey) => boolean;
  marksByDay?: ReadonlyMap<DayKey, DayMarks>;
}

export function MonthCard({
  month,
  selectedDay,
  onChangeMonth,
  onSelectDay,
  isDaySelectable,
  marksByDay,
}: MonthCardProps): ReactElement {
  const today = useAppSelector(selectToday);
  const firstWeekday = useAppSelector((state) => state.device.locale.firstWeekday);
  const weeks = getMonthWeeks(month, firstWeekday);
  const title = format(getStartMs(month), 'MMMM yyyy');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <Button
          label="Previous month"
          icon={ChevronLeft}
          isIconOnly
          variant="outlined"
          onPress={() => onChangeMonth(addCalendarMonths(month, -1))}
        />
        <Button
          label="Next month"
          icon={ChevronRight}
          isIconOnly
          variant="outlined"
          onPress={() => onChangeMonth(addCalendarMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {format(getStartMs(day), 'EEEEE')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={title}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) =>
              getMonthStart(day) === month ? (
                <DayCell
                  key={day}
                  day={day}
                  isToday={day === today}
                  isSelected={day === selectedDay}
                  isDisabled={isDaySelectable?.(day) === false}
                  marks={marksByDay?.get(day)}
                  onSelect={onSelectDay}
                />
              ) : (
                <View key={day} style={styles.blankCell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingTop: 10, paddingBottom: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 2 },
  title: { flex: 1, paddingLeft: 10 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: 4, textAlign: 'center' },
  blankCell: { flex: 1 },
});
