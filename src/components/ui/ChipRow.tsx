import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  /** Makes the row a radio group with this label. */
  radioGroupLabel?: string;
}

/** Lays out chips, wrapping on narrow screens and with large text. */
export function ChipRow({ children, radioGroupLabel }: ChipRowProps): ReactElement {
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={styles.row}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
