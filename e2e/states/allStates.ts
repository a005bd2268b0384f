import { EDITOR_STATES } from './editorStates';
import { LAUNCH_STATES, ONBOARDING_STATES } from './launchStates';
import { NOW_STATES, PICKER_STATES } from './nowStates';
import { PLACE_STATES } from './placeStates';
import { CALENDAR_STATES, PLAN_STATES } from './planStates';
import { SETTINGS_STATES } from './settingsStates';

const STATES_BY_SCREEN = {
  launch: LAUNCH_STATES,
  onboarding: ONBOARDING_STATES,
  now: NOW_STATES,
  picker: PICKER_STATES,
  editor: EDITOR_STATES,
  plan: PLAN_STATES,
  calendar: CALENDAR_STATES,
  places: PLACE_STATES,
  settings: SETTINGS_STATES,
};

/** Every state of every screen, each with the steps that reach it from a fresh install. */
export const ALL_STATES = Object.entries(STATES_BY_SCREEN).flatMap(([screenName, states]) =>
  Object.entries(states).map(([stateName, enterState]) => ({
    name: `${screenName}-${stateName}`,
    enterState,
  })),
);

export const COLOR_SCHEMES = ['light', 'dark'];
