import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII, SHADOWS } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  isOn: boolean;
  onToggle: () => void;
}

/** The whole row is the switch. It shows `isOn` only, so a refused change never flickers it on. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={onToggle}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 2, borderRadius: RADII.round, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.round,
    backgroundColor: colors.switchThumb,
    boxShadow: SHADOWS.raised,
  },
}));
