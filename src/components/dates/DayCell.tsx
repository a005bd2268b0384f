import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FONT_FAMILIES, MAX_COMPACT_FONT_SCALE, RADII } from '../../constants/theme';
import { formatFullDay } from '../../domain/dateLabels';
import { getStartMs } from '../../domain/dates';
import type { DayKey } from '../../domain/types';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export interface DayMarks {
  dotColors: readonly string[];
  /** What the dots mean, for screen readers: "2 events, 1 task". */
  description: string;
}

interface DayCellProps {
  day: DayKey;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  marks?: DayMarks;
  onSelect: (day: DayKey) => void;
}

export function DayCell({
  day,
  isToday,
  isSelected,
  isDisabled,
  marks,
  onSelect,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      label={[formatFullDay(day), marks?.description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(day)}
      style={[styles.cell, isToday && styles.todayCell, isSelected && styles.selectedCell]}
    >
      <AppText
        color={isSelected ? 'onAccent' : unselectedColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={isToday || isSelected ? styles.boldNumber : styles.number}
      >
        {format(getStartMs(day), 'd')}
      </AppText>
      <View style={styles.dots}>
        {marks?.dotColors.map((color, index) => (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: isSelected ? colors.onAccent : color }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven cells share the width, which is under 44 points each on the narrowest phones.
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  todayCell: { backgroundColor: colors.accentTint },
  selectedCell: { backgroundColor: colors.accent },
  number: { fontFamily: FONT_FAMILIES.medium },
  boldNumber: { fontFamily: FONT_FAMILIES.bold },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: RADII.round },
}));
