import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import type { ThemePreference } from '../../domain/types';
import { useServices } from '../../hooks/useServices';
import { ThemeContext } from '../../hooks/useTheme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const { appHost } = useServices();
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => appHost.applyTheme(preference), [appHost, preference]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
