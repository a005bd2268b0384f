import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Compass from 'lucide-react-native/icons/compass';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library-big';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wifi from 'lucide-react-native/icons/wifi';
import type { Place, PlaceIcon } from '../domain/types';
import type { Tone } from './theme';

interface PlaceStyle {
  icon: LucideIcon;
  tone: Tone;
}

export const PLACE_STYLES: Record<PlaceIcon, PlaceStyle> = {
  home: { icon: House, tone: 'success' },
  work: { icon: Briefcase, tone: 'accent' },
  shop: { icon: ShoppingBag, tone: 'warning' },
  campus: { icon: GraduationCap, tone: 'rose' },
  library: { icon: Library, tone: 'accent' },
  gym: { icon: Dumbbell, tone: 'rose' },
  pin: { icon: MapPin, tone: 'violet' },
  online: { icon: Wifi, tone: 'violet' },
  anywhere: { icon: Globe, tone: 'teal' },
};

const ELSEWHERE_STYLE: PlaceStyle = { icon: Compass, tone: 'neutral' };

/** The icon and color of `place`, or those of "Elsewhere" for null. */
export function getPlaceStyle(place: Place | null): PlaceStyle {
  return place ? PLACE_STYLES[place.icon] : ELSEWHERE_STYLE;
}
