import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPlaceStyle } from '../../constants/placeStyles';
import { isPinned } from '../../domain/geometry';
import { formatCount, formatNumber } from '../../domain/text';
import type { Place } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import {
  selectCurrentPlace,
  selectOpenCountsByPlaceId,
} from '../../store/selectors/placeSelectors';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

/** Null for a physical place that has no pin. */
function formatMatchRule(place: Place, isOnline: boolean): string | null {
  if (place.kind === 'anywhere') return 'always matches';
  if (place.kind === 'online') return isOnline ? 'connected' : 'offline';
  return isPinned(place) ? `${formatNumber(place.radiusM)} m` : null;
}

export function PlaceRow({ place }: { place: Place }): ReactElement {
  const navigation = useNavigation();
  const taskCount = useAppSelector((state) => selectOpenCountsByPlaceId(state).get(place.id) ?? 0);
  const isCurrent = useAppSelector((state) => selectCurrentPlace(state).place?.id === place.id);
  const isOnline = useAppSelector(selectIsOnline);
  const areAlertsEnabled = useAppSelector((state) => state.settings.alertsEnabled);
  const isCompact = useIsCompactScreen();
  const isEditable = place.kind !== 'anywhere';
  const countLabel = taskCount > 0 ? formatCount(taskCount, 'task') : 'No tasks';
  const matchRule = formatMatchRule(place, isOnline);
  const alertStatus = areAlertsEnabled ? 'arrival alert on' : 'arrival alert paused';

  return (
    <Card style={styles.card}>
      <ListRow
        {...getPlaceStyle(place)}
        title={place.name}
        subtitle={matchRule ? `${countLabel} · ${matchRule}` : countLabel}
        hint={matchRule ? undefined : 'Add a pin to detect it'}
        trailingLabel={[isCurrent && 'you are here', place.arrivalAlert && alertStatus]
          .filter(Boolean)
          .join(', ')}
        onPress={
          isEditable ? () => navigation.navigate('PlaceEditor', { placeId: place.id }) : undefined
        }
        trailing={
          <View style={[styles.status, isCompact && styles.stackedStatus]}>
            {isCurrent && (
              <Tag text="Here" tone="success" icon={isCompact ? undefined : LocateFixed} />
            )}
            {place.arrivalAlert && (
              <Icon
                icon={areAlertsEnabled ? BellRing : BellOff}
                size={18}
                color={areAlertsEnabled ? 'accent' : 'textSecondary'}
              />
            )}
            {isEditable && <Icon icon={ChevronRight} size={18} />}
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 3 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // Wraps the icons under the tag, which leaves the text its width on a narrow phone.
  stackedStatus: { flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: 60, rowGap: 2 },
});
