import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const CHECKBOX_COLUMN_WIDTH = 50;

const SPRING_STYLE = {
  animationName: {
    from: { transform: [{ scale: 0.4 }] },
    '55%': { transform: [{ scale: 1.22 }] },
    '80%': { transform: [{ scale: 0.95 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: 320,
  animationTimingFunction: 'ease-out' as const,
};

interface TaskCheckboxProps {
  title: string;
  isDone: boolean;
  isOverdue: boolean;
  /** False for a task that was already done when its row appeared. */
  isAnimated: boolean;
  onPress: () => void;
}

export function TaskCheckbox({
  title,
  isDone,
  isOverdue,
  isAnimated,
  onPress,
}: TaskCheckboxProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="checkbox"
      label={`Complete ${title}`}
      aria-checked={isDone}
      onPress={onPress}
      style={styles.target}
    >
      {isDone ? (
        <Animated.View
          style={[styles.box, styles.doneBox, isAnimated && !isMotionReduced && SPRING_STYLE]}
        >
          <Icon icon={Check} size={16} color="card" strokeWidth={3.5} />
        </Animated.View>
      ) : (
        <View style={[styles.box, isOverdue && styles.overdueBox]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', width: CHECKBOX_COLUMN_WIDTH, paddingLeft: 14 },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADII.badge,
  },
  overdueBox: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  doneBox: { borderColor: colors.success, backgroundColor: colors.success },
}));
