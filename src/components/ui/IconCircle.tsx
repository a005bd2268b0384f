import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconCircle({ icon, tone, size = 40 }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
