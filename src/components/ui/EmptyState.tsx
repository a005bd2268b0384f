import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { AppText } from './AppText';
import { Emblem } from './Emblem';

interface EmptyStateProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  titleVariant?: 'heading' | 'screenTitle';
  message: string;
  detail?: string;
  /** Moves it toward the middle of a tab that holds little else. */
  isLowered?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  titleVariant = 'heading',
  message,
  detail,
  isLowered = false,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View
      style={[
        styles.container,
        isCompact && styles.compactContainer,
        isLowered && { marginTop: isCompact ? 12 : 36 },
      ]}
    >
      <Emblem icon={icon} tone={tone} />
      <AppText role="heading" variant={titleVariant} style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {detail !== undefined && (
        <AppText variant="metadata" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 4, paddingTop: 36, paddingBottom: 20 },
  compactContainer: { paddingTop: 12, paddingBottom: 12 },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: 16, marginBottom: 4 },
  actions: { alignItems: 'center', gap: 8, marginTop: 14 },
});
