import { createContext, use, useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

export const ScrollToEndContext = createContext<() => void>(() => undefined);

/** An input that appears on request near the end of a sheet. It scrolls itself into view. */
export function RevealedInput({ children }: { children: ReactNode }): ReactElement {
  const scrollToEnd = use(ScrollToEndContext);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEnd);
    return () => subscription.remove();
  }, [scrollToEnd]);

  return (
    <View onLayout={scrollToEnd} style={styles.input}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: 8, paddingBottom: 12 },
});
