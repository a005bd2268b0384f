import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPlaceStyle } from '../../constants/placeStyles';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPlaces } from '../../store/selectors/placeSelectors';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ListRow } from '../ui/ListRow';

const MAX_OFFERED_PLACES = 4;

/** Shown while automatic mode has no pinned place to detect. */
export function PinOffer(): ReactElement {
  const navigation = useNavigation();
  const places = useAppSelector(selectPlaces).filter((place) => place.kind === 'physical');
  const pinPlace = (placeId?: string) =>
    navigation.navigate('PlaceEditor', { placeId, pinsCurrentLocation: true });

  return (
    <Card style={styles.card}>
      <ListRow
        icon={MapPinPlus}
        tone="accent"
        title="Pin where you are"
        subtitle="A place needs a pin to be detected."
      />
      <View style={styles.choices}>
        <ChipRow>
          {places.slice(0, MAX_OFFERED_PLACES).map((place) => (
            <Chip
              layout="stretched"
              key={place.id}
              label={place.name}
              accessibilityLabel={`Pin ${place.name} here`}
              {...getPlaceStyle(place)}
              isActive
              onPress={() => pinPlace(place.id)}
            />
          ))}
          <Chip
            layout="stretched"
            label="New place"
            accessibilityLabel="Pin a new place here"
            icon={Plus}
            onPress={() => pinPlace()}
          />
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 4, paddingTop: 2 },
  choices: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
