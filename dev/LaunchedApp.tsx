import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { App } from '../src/App';
import type { AppLauncher } from './AppLauncher';

/** Mounts the app anew for each process of `launcher`. */
export function LaunchedApp({ launcher }: { launcher: AppLauncher }): ReactElement | null {
  const process = useSyncExternalStore(launcher.subscribe, () => launcher.process);
  return process && <App key={process.id} runtime={process.runtime} />;
}
