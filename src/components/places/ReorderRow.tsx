import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPlaceStyle } from '../../constants/placeStyles';
import type { Place } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRunChange } from '../../hooks/useRunChange';
import { selectPlaces } from '../../store/selectors/placeSelectors';
import { movePlace } from '../../store/thunks/placeThunks';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ReorderRow({ place }: { place: Place }): ReactElement {
  const runChange = useRunChange();
  const places = useAppSelector(selectPlaces);
  return (
    <Card style={styles.card}>
      <ListRow
        {...getPlaceStyle(place)}
        title={place.name}
        trailing={
          <View style={styles.buttons}>
            <Button
              label={`Move ${place.name} up`}
              icon={ArrowUp}
              isIconOnly
              variant="neutral"
              isDisabled={places[0]?.id === place.id}
              onPress={() => runChange(movePlace(place.id, -1))}
            />
            <Button
              label={`Move ${place.name} down`}
              icon={ArrowDown}
              isIconOnly
              variant="neutral"
              isDisabled={places.at(-1)?.id === place.id}
              onPress={() => runChange(movePlace(place.id, 1))}
            />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 1 },
  buttons: { flexDirection: 'row', gap: 6 },
});
