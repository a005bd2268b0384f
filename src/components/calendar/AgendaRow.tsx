import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, RADII } from '../../constants/theme';
import { formatTime } from '../../domain/dateLabels';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectLabelContext, selectNowMs } from '../../store/selectors/deviceSelectors';
import { AppText } from '../ui/AppText';

const TIME_COLUMN_WIDTH = 56;

interface AgendaRowProps {
  /** Null is all day. */
  timeMs: number | null;
  children: ReactNode;
}

export function AgendaRow({ timeMs, children }: AgendaRowProps): ReactElement {
  const styles = useStyles();
  const { uses24HourClock } = useAppSelector(selectLabelContext);
  return (
    <View style={styles.row}>
      <AppText
        variant="metadata"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.time, styles.entryTime]}
      >
        {timeMs === null ? 'All day' : formatTime(timeMs, uses24HourClock)}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export function CurrentTimeLine(): ReactElement {
  const styles = useStyles();
  const { uses24HourClock } = useAppSelector(selectLabelContext);
  const time = formatTime(useAppSelector(selectNowMs), uses24HourClock);
  return (
    <View
      accessible
      role="img"
      aria-label={`Current time, ${time}`}
      style={[styles.row, styles.lineRow]}
    >
      <AppText
        variant="caption"
        color="danger"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.time}
      >
        {time}
      </AppText>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  time: { width: TIME_COLUMN_WIDTH },
  entryTime: { paddingTop: 14 },
  content: { flex: 1 },
  lineRow: { alignItems: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADII.round, backgroundColor: colors.danger },
  line: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
