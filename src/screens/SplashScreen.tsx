import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
const DARK_IMAGE = require('../../assets/splash-dark.png');
const LIGHT_IMAGE = require('../../assets/splash-light.png');

/** Matches the native splash screen, and shows while a launch is retried. */
export function SplashScreen(): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View style={styles.screen}>
      <Image
        accessible
        aria-label="Hereabouts"
        source={isDark ? DARK_IMAGE : LIGHT_IMAGE}
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  image: { width: 200, height: 200 },
}));
