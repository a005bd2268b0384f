import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** The small title above a group of controls. */
export function GroupLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, paddingHorizontal: 4 },
});
