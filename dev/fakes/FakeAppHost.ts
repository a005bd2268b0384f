import { version } from '../../package.json';
import type { ThemePreference } from '../../src/domain/types';
import type { AppHost } from '../../src/services/AppHost';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeDevice } from './FakeDevice';

export class FakeAppHost implements AppHost {
  readonly appVersion = version;
  appliedTheme: ThemePreference | null = null;
  readonly announcedMessages: string[] = [];
  private backListeners: (() => void)[] = [];

  constructor(
    private readonly device: FakeDevice,
    readonly reloadApp: () => Promise<void>,
  ) {}

  isInForeground(): boolean {
    return this.device.state.isInForeground;
  }

  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.device.watchField('isInForeground', listener);
  }

  onBackPress(listener: () => void): Unsubscribe {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter((other) => other !== listener);
    };
  }

  applyTheme(preference: ThemePreference): void {
    this.appliedTheme = preference;
  }

  announceMessage(message: string): void {
    this.announcedMessages.push(message);
  }

  readonly hideSplashScreen = (): void => undefined;

  simulateBackPress(): void {
    this.backListeners.at(-1)?.();
  }
}
