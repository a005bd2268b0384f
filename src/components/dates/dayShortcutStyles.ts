import type { LucideIcon } from 'lucide-react-native';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { Tone } from '../../constants/theme';
import type { DayShortcut } from '../../domain/postponing';

export const DAY_SHORTCUT_STYLES: Record<
  DayShortcut['id'],
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  today: { label: 'Today', icon: Sun, tone: 'warning' },
  tomorrow: { label: 'Tomorrow', icon: Sunrise, tone: 'accent' },
  nextWeek: { label: 'Next week', icon: CalendarArrowUp, tone: 'violet' },
};
