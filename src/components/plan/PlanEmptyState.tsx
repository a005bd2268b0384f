import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import Sun from 'lucide-react-native/icons/sun';
import type { ComponentProps, ReactElement } from 'react';
import { DONE_VISIBLE_DAY_COUNT } from '../../domain/doneTasks';
import { UPCOMING_DAY_COUNT } from '../../domain/planSections';
import { EmptyState } from '../ui/EmptyState';
import type { PlanView } from './planItems';

const EMPTY_STATES: Record<PlanView, ComponentProps<typeof EmptyState>> = {
  inbox: {
    icon: Inbox,
    tone: 'accent',
    title: 'Inbox is clear',
    message: 'Tap + to jot something down. It stays here until you give it a date or a place.',
  },
  today: {
    icon: Sun,
    tone: 'warning',
    title: 'Nothing planned for today',
    message: 'Tap + to add a task that is due today.',
  },
  upcoming: {
    icon: CalendarRange,
    tone: 'violet',
    title: 'Nothing coming up',
    message: `Tasks that start or are due in the next ${UPCOMING_DAY_COUNT} days show up here.`,
  },
  overdue: {
    icon: Flag,
    tone: 'success',
    title: 'Nothing is overdue',
    message: "You're all caught up.",
  },
  done: {
    icon: CheckCheck,
    tone: 'teal',
    title: 'Nothing done lately',
    message: `Tasks you completed in the last ${DONE_VISIBLE_DAY_COUNT} days show up here.`,
  },
};

export function PlanEmptyState({ view }: { view: PlanView }): ReactElement {
  return <EmptyState isLowered {...EMPTY_STATES[view]} />;
}
