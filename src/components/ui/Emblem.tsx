import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, TONES } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface EmblemProps {
  icon: LucideIcon;
  tone: Tone;
}

/** The app's illustration: an icon inside the rings of a place's radius. */
export function Emblem({ icon, tone }: EmblemProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  const { color, tint } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        styles.outerRing,
        isCompact && styles.compactRing,
        { borderColor: `${colors[color]}40` },
      ]}
    >
      <View style={[styles.circle, styles.innerRing, { backgroundColor: colors[tint] }]}>
        <View style={[styles.circle, styles.center]}>
          <Icon icon={icon} size={32} color={color} />
        </View>
      </View>
      <View style={[styles.dot, styles.largeDot, { backgroundColor: colors[color] }]} />
      <View style={[styles.dot, styles.smallDot, { backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  outerRing: {
    width: 164,
    height: 164,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  compactRing: { margin: -28, transform: [{ scale: 0.66 }] },
  innerRing: { width: 120, height: 120 },
  center: {
    width: 72,
    height: 72,
    backgroundColor: colors.card,
    boxShadow: '0 6px 16px rgba(16, 19, 23, 0.1)',
  },
  dot: { position: 'absolute', borderRadius: RADII.round },
  largeDot: { top: 18, right: 18, width: 10, height: 10, opacity: 0.55 },
  smallDot: { bottom: 37, left: 7, width: 6, height: 6, opacity: 0.35 },
}));
