import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, TONES } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  /** A banner is announced when it appears, unless it is a `neutral` or `accent` hint. */
  tone: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone,
  icon = TriangleAlert,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  const isAlert = tone !== 'neutral' && tone !== 'accent';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[tint] }, style]}
    >
      <View style={styles.content}>
        <View style={styles.messageRow}>
          <Icon icon={icon} size={16} color={color} />
          <AppText variant="metadata" color={color} style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable label="Dismiss" onPress={onDismiss} style={styles.dismiss}>
          <Icon icon={X} size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  // The action sits beside a message that leaves room for it, and otherwise below.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  messageRow: {
    flexBasis: 115,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  message: { flexShrink: 1, paddingVertical: 10 },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { alignItems: 'center', justifyContent: 'center', marginRight: -12 },
});
