import { BlurView } from 'expo-blur';
import { createContext, use } from 'react';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** The view behind all sheets. Android blurs only a view that it is given. */
export const BlurTargetContext = createContext<RefObject<View | null> | undefined>(undefined);

/** Blurs and dims the screen behind a sheet. */
export function Backdrop(): ReactElement {
  const { colors, isDark } = useTheme();
  const blurTarget = use(BlurTargetContext);
  return (
    <BlurView
      aria-hidden
      intensity={20}
      tint={isDark ? 'dark' : 'default'}
      blurTarget={blurTarget}
      blurMethod="dimezisBlurViewSdk31Plus"
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
    </BlurView>
  );
}
