import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { RADII } from '../../constants/theme';
import type { ColorName } from '../../constants/theme';
import { SWIPE_THRESHOLD } from '../../hooks/useSwipeGesture';
import type { SwipeController } from '../../hooks/useSwipeGesture';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';

export interface SwipeHint {
  icon: LucideIcon;
  color: ColorName;
}

interface SwipeUnderlayProps extends SwipeHint {
  offset: SharedValue<number>;
  /** 1 for a swipe to the right, -1 for a swipe to the left. */
  direction: 1 | -1;
}

/** The color and icon that a swipe uncovers. Both reach full strength at the threshold. */
function SwipeUnderlay({ icon, color, offset, direction }: SwipeUnderlayProps): ReactElement {
  const { colors } = useTheme();
  const underlayStyle = useAnimatedStyle(() => {
    const distance = offset.get() * direction;
    return {
      opacity: distance > 0 ? interpolate(distance, [0, SWIPE_THRESHOLD], [0.3, 1], 'clamp') : 0,
    };
  });
  const iconStyle = useAnimatedStyle(() => {
    const distances = [0, SWIPE_THRESHOLD - 8, SWIPE_THRESHOLD];
    const scale = interpolate(offset.get() * direction, distances, [0.5, 0.9, 1.15], 'clamp');
    return { transform: [{ scale }] };
  });
  return (
    <Animated.View
      style={[
        styles.underlay,
        { backgroundColor: colors[color], alignItems: direction > 0 ? 'flex-start' : 'flex-end' },
        underlayStyle,
      ]}
    >
      <Animated.View style={iconStyle}>
        <Icon icon={icon} size={24} color="card" strokeWidth={2.5} />
      </Animated.View>
    </Animated.View>
  );
}

interface SwipeContainerProps {
  controller: SwipeController;
  rightSwipeHint: SwipeHint;
  leftSwipeHint: SwipeHint;
  children: ReactNode;
}

export function SwipeContainer({
  controller,
  rightSwipeHint,
  leftSwipeHint,
  children,
}: SwipeContainerProps): ReactElement {
  const { gesture, offset } = controller;
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.container}>
        <SwipeUnderlay {...rightSwipeHint} offset={offset} direction={1} />
        <SwipeUnderlay {...leftSwipeHint} offset={offset} direction={-1} />
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: RADII.card },
  underlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: 24,
    borderRadius: RADII.card + 2,
  },
});
