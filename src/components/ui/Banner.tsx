import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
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
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone,
  icon = TriangleAlert,
  action,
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
      <Icon icon={icon} size={16} color={color} />
      <AppText variant="metadata" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '45%', justifyContent: 'center' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
