import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  text: string;
  tone: Tone;
  icon?: LucideIcon;
  /** A `round` tag is a count badge. */
  shape?: 'regular' | 'round';
}

/** A short, tinted status that cannot be pressed. */
export function Tag({ text, tone, icon, shape = 'regular' }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.tag, styles[shape], { backgroundColor: colors[tint] }]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <AppText variant={shape === 'round' ? 'caption' : 'label'} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%', flexShrink: 1 },
  regular: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADII.badge },
  round: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.round },
  text: { flexShrink: 1 },
});
