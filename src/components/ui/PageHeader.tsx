import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

interface PageHeaderProps {
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** The bar of a page that covers the tabs: a centered title between two controls. */
export function PageHeader({ title, leading, trailing }: PageHeaderProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={[styles.side, styles.leading]}>{leading}</View>
      <AppText role="heading" variant="section" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  side: { flex: 1, flexDirection: 'row' },
  leading: { paddingLeft: SPACING.page / 2, paddingRight: SPACING.page / 2 },
  trailing: { justifyContent: 'flex-end', paddingRight: SPACING.page },
});
