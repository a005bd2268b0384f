import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { CheckMark } from '../ui/CheckMark';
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
        <Animated.View style={isAnimated && !isMotionReduced && SPRING_STYLE}>
          <CheckMark isChecked color="success" />
        </Animated.View>
      ) : (
        <CheckMark
          isChecked={false}
          color={isOverdue ? 'danger' : 'outline'}
          tint={isOverdue ? 'dangerTint' : undefined}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    width: CHECKBOX_COLUMN_WIDTH,
    paddingLeft: 14,
  },
});
