import { ANYWHERE } from './presets';
import type { AppData } from './types';

/** The data of a fresh install, before Onboarding. */
export function createInitialData(): AppData {
  return {
    tasks: [],
    places: [ANYWHERE],
    contextState: {
      mode: 'manual',
      manualPlaceId: null,
      manualUntil: null,
      lastAutoPlaceId: null,
      lastFixAt: null,
    },
    settings: {
      onboardingDone: false,
      presetId: 'none',
      locationEnabled: false,
      alertsEnabled: false,
      calendarEnabled: false,
      remindersEnabled: false,
      calendarIds: [],
      theme: 'system',
      mapEnabled: false,
      lastBackupAt: null,
    },
    alertLog: [],
  };
}
