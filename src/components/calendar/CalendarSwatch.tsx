import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getCalendarColor } from './dayMarks';

/** A calendar's color, in the size of a row's icon. */
export function CalendarSwatch({ color }: { color: string | null }): ReactElement {
  const backgroundColor = getCalendarColor(color, useTheme().colors);
  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor }]} />
      <View style={[styles.dot, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40 },
  halo: { borderRadius: RADII.round, opacity: 0.16 },
  dot: { width: 16, height: 16, borderRadius: RADII.round },
});
