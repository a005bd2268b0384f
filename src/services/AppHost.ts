import type { ThemePreference } from '../domain/types';
import type { Unsubscribe } from './Unsubscribe';

/** The operating system's side of the running app. */
export interface AppHost {
  readonly appVersion: string;
  /** False during a background launch and while the app is suspended. */
  isInForeground(): boolean;
  /** Android also reports a permission prompt as leaving and returning, so a resume must not prompt. */
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Takes over Android's back button. The newest listener alone is called. */
  onBackPress(listener: () => void): Unsubscribe;
  /** Makes the keyboard, native pickers and `useColorScheme` follow `preference`. */
  applyTheme(preference: ThemePreference): void;
  /** Has the screen reader speak `message` after what it is already saying. */
  announceMessage(message: string): void;
  hideSplashScreen(): void;
  /** Restarts the JavaScript runtime. */
  reloadApp(): Promise<void>;
}
