import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls beside the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        <View style={styles.controls}>{children}</View>
      </View>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.page, paddingTop: 10, paddingBottom: SPACING.gap },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
  controls: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.gap },
});
