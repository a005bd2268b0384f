import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Blurs and dims whatever is behind a sheet. Android, which cannot blur across routes, only dims. */
export function Backdrop(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <BlurView
      aria-hidden
      intensity={20}
      tint={isDark ? 'dark' : 'default'}
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
    </BlurView>
  );
}
