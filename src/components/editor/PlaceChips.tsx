import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getPlaceStyle } from '../../constants/placeStyles';
import type { Place } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPlaces } from '../../store/selectors/placeSelectors';
import { Chip } from '../ui/Chip';

interface PlaceChipsProps {
  placeId: string;
  /** The padding of the enclosing card, across which the chips scroll. */
  edgeInset: number;
  onSelect: (placeId: string) => void;
}

export function PlaceChips({ placeId, edgeInset, onSelect }: PlaceChipsProps): ReactElement {
  const places = useAppSelector(selectPlaces);
  // The task's own place comes first, so that it is visible without scrolling.
  const [initialPlaceId] = useState(placeId);
  const getRank = (place: Place) => (place.id === initialPlaceId ? 0 : 1);
  const orderedPlaces = [...places].sort((a, b) => getRank(a) - getRank(b));

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -edgeInset }}
      contentContainerStyle={{ paddingHorizontal: edgeInset }}
    >
      <View role="radiogroup" aria-label="Place" style={styles.chips}>
        {orderedPlaces.map((place) => (
          <Chip
            key={place.id}
            role="radio"
            layout="capped"
            label={place.name}
            {...getPlaceStyle(place)}
            isActive={place.id === placeId}
            onPress={() => onSelect(place.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6 },
});
