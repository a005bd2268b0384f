import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY } from '../../constants/theme';
import type { TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input with no frame. `TextField` adds a visible label, a frame and an error. */
export function AppTextInput({
  label,
  variant = 'body',
  style,
  ...props
}: AppTextInputProps): ReactElement {
  const { colors } = useTheme();
  // A line height would shift the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
