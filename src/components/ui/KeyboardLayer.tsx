import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TOP_CLEARANCE = 12;
const DOUBLE_TAP_MS = 300;

interface KeyboardLayerProps {
  /** Screen readers skip the area above the content, and use the content's own dismiss control. */
  onPressOutside: () => void;
  children: ReactNode;
}

/**
 * Keeps its content at the bottom of the screen, or above the keyboard. The content includes the
 * bottom safe area, which the keyboard then covers.
 */
export function KeyboardLayer({ onPressOutside, children }: KeyboardLayerProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The second tap of a double tap on the control that opened the content must not close it.
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.layer}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={isOpening ? undefined : onPressOutside}
        style={[styles.outside, { minHeight: insets.top + TOP_CLEARANCE }]}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  outside: { flexGrow: 1 },
});
