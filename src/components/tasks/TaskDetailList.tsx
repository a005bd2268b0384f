import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPlaceStyle } from '../../constants/placeStyles';
import { TONES } from '../../constants/theme';
import type { Tone } from '../../constants/theme';
import type { TaskDetail, TaskDetailKind } from '../../domain/taskDetails';
import type { Place } from '../../domain/types';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';

interface DetailStyle {
  icon?: LucideIcon;
  tone: Tone;
  isTag?: boolean;
}

const DETAIL_STYLES: Record<Exclude<TaskDetailKind, 'place' | 'waitsForPlace'>, DetailStyle> = {
  waitsForTime: { icon: Clock, tone: 'neutral', isTag: true },
  inbox: { icon: Inbox, tone: 'neutral', isTag: true },
  available: { icon: CircleDot, tone: 'accent', isTag: true },
  done: { icon: CheckCheck, tone: 'success' },
  overdue: { icon: Flag, tone: 'danger' },
  dueToday: { icon: Flag, tone: 'warning' },
  due: { icon: Flag, tone: 'neutral' },
  start: { icon: Clock, tone: 'neutral' },
  block: { icon: CalendarClock, tone: 'accent' },
  countdown: { tone: 'neutral' },
  notes: { icon: TextAlignStart, tone: 'neutral' },
};

function getDetailStyle(kind: TaskDetailKind, place: Place): DetailStyle {
  if (kind === 'place') return getPlaceStyle(place);
  if (kind === 'waitsForPlace') return { ...getPlaceStyle(place), isTag: true };
  return DETAIL_STYLES[kind];
}

function Detail({
  detail: { kind, text },
  place,
}: {
  detail: TaskDetail;
  place: Place;
}): ReactElement {
  const { icon, tone, isTag } = getDetailStyle(kind, place);
  if (isTag) return <Tag text={text} tone={tone} icon={icon} />;
  const { color } = TONES[tone];
  return (
    <View style={styles.detail}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      {kind !== 'notes' && (
        <AppText
          variant="metadata"
          color={kind === 'place' ? 'textSecondary' : color}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

interface TaskDetailListProps {
  details: readonly TaskDetail[];
  place: Place;
}

export function TaskDetailList({ details, place }: TaskDetailListProps): ReactElement {
  const elements = details.map((detail) => (
    <Detail key={detail.kind} detail={detail} place={place} />
  ));
  // The notes icon wraps together with the detail before it, so that it never has a line to itself.
  const pairIndex = details.at(-1)?.kind === 'notes' ? -2 : details.length;
  return (
    <View style={styles.list}>
      {elements.slice(0, pairIndex)}
      {pairIndex < 0 && <View style={styles.pair}>{elements.slice(pairIndex)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    flexShrink: 1,
    minWidth: 13,
  },
  pair: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
