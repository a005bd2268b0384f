import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

// iOS has no trait for a tab, so VoiceOver would read one as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a pressed state and a full touch target. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
