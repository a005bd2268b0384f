import { createPlace } from './places';
import type { Place, PresetId } from './types';

export const HOME_PLACE_ID = 'home';

const HOME = createPlace({ id: HOME_PLACE_ID, name: 'Home', icon: 'home' });
const WORK = createPlace({ id: 'work', name: 'Work', icon: 'work' });
const CAMPUS = createPlace({ id: 'campus', name: 'Campus', icon: 'campus' });
const LIBRARY = createPlace({ id: 'library', name: 'Library', icon: 'library' });
const ERRANDS = createPlace({ id: 'errands', name: 'Errands', icon: 'shop' });
const ONLINE = createPlace({ id: 'online', name: 'Online', icon: 'online', kind: 'online' });
export const ANYWHERE = createPlace({
  id: 'anywhere',
  name: 'Anywhere',
  icon: 'anywhere',
  kind: 'anywhere',
});

const PRESET_PLACES: Record<PresetId, Place[]> = {
  work: [HOME, WORK, ONLINE, ANYWHERE],
  study: [HOME, CAMPUS, LIBRARY, ONLINE, ANYWHERE],
  daily: [HOME, ERRANDS, ONLINE, ANYWHERE],
  none: [HOME, ONLINE, ANYWHERE],
};

export function createPresetPlaces(presetId: PresetId): Place[] {
  return PRESET_PLACES[presetId].map((place, sortOrder) => ({ ...place, sortOrder }));
}
