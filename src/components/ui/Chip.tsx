import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, TONES } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** A `radio` chip is one of several choices; a `button` chip acts or opens an input. */
  role?: 'button' | 'radio';
  /** Fills the chip with `tone`: it is the chosen one, or holds a value. */
  isActive?: boolean;
  tone?: Tone;
  accessibilityLabel?: string;
  /** Adds a button that removes the chip's value. */
  clearAction?: { label: string; onPress: () => void };
  /**
   * `dense` has less padding, `stretched` also shares the width of its row, and `capped` keeps a
   * long label to one short line.
   */
  layout?: 'regular' | 'dense' | 'stretched' | 'capped';
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isActive = false,
  tone = 'accent',
  accessibilityLabel,
  clearAction,
  layout = 'regular',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isActive ? TONES[tone].color : 'textSecondary';
  const tint = colors[TONES[tone].tint];
  return (
    <View
      style={[
        styles.chip,
        isActive && { backgroundColor: tint, borderColor: tint },
        layout === 'stretched' && styles.stretchedChip,
        layout === 'capped' && styles.cappedChip,
      ]}
    >
      <Touchable
        role={role}
        label={accessibilityLabel ?? label}
        aria-checked={role === 'radio' ? isActive : undefined}
        onPress={onPress}
        style={[
          styles.content,
          layout === 'dense' && styles.denseContent,
          layout === 'stretched' && styles.stretchedContent,
          clearAction && styles.contentBeforeClear,
        ]}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText
          variant="control"
          color={color}
          numberOfLines={layout === 'capped' ? 1 : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {clearAction && (
        <Touchable label={clearAction.label} onPress={clearAction.onPress} style={styles.clear}>
          <Icon icon={X} size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    margin: -1,
    paddingHorizontal: 11,
  },
  stretchedChip: { flexGrow: 1 },
  cappedChip: { maxWidth: 220 },
  denseContent: { gap: 5, paddingHorizontal: 9 },
  stretchedContent: { gap: 5, paddingHorizontal: 7 },
  contentBeforeClear: { paddingRight: 0 },
  label: { flexShrink: 1 },
  clear: { alignItems: 'center', justifyContent: 'center', margin: -1, marginHorizontal: -5 },
}));
