import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADII } from '../../constants/theme';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', color: 'onAccent' },
  tinted: { background: 'accentTint', color: 'accent' },
  neutral: { background: 'muted', color: 'text' },
  destructive: { background: 'danger', color: 'onAccent' },
  destructiveTinted: { background: 'dangerTint', color: 'danger' },
  outlined: { background: null, color: 'textSecondary' },
  plain: { background: null, color: 'textSecondary' },
  link: { background: null, color: 'accent' },
  destructiveLink: { background: null, color: 'danger' },
} as const satisfies Record<string, { background: ColorName | null; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `round` suits headers and empty states; `large` is the main action of a sheet or screen. */
  shape?: 'regular' | 'round' | 'large';
  icon?: LucideIcon;
  /** Shows the icon alone; `label` is then read by screen readers only. */
  isIconOnly?: boolean;
  /** Replaces `label` for screen readers where the visible text lacks context. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a button that shows and hides something. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'regular',
  icon,
  isIconOnly = false,
  accessibilityLabel,
  isBusy = false,
  isDisabled = false,
  isExpanded,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[shape],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.border },
        isIconOnly && styles.iconOnly,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} size={isIconOnly ? 20 : 18} color={color} />}
      {!isIconOnly && (
        <AppText variant="button" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  regular: { paddingHorizontal: 20, borderRadius: RADII.control },
  round: { paddingHorizontal: 16, borderRadius: RADII.round },
  large: { minHeight: 50, paddingHorizontal: 20, borderRadius: RADII.card },
  unfilled: { paddingHorizontal: 10 },
  iconOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
