import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceRow } from '../components/places/PlaceRow';
import { ReorderRow } from '../components/places/ReorderRow';
import { FeatureBanner } from '../components/settings/FeatureBanner';
import { AnimatedList } from '../components/ui/AnimatedList';
import { Button } from '../components/ui/Button';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { TabScreen } from '../components/ui/TabScreen';
import { SPACING } from '../constants/theme';
import { useAppSelector } from '../hooks/useAppStore';
import { selectPlaces } from '../store/selectors/placeSelectors';

export function PlacesScreen(): ReactElement {
  const navigation = useNavigation();
  const places = useAppSelector(selectPlaces);
  const [isReordering, setIsReordering] = useState(false);
  const Row = isReordering ? ReorderRow : PlaceRow;

  return (
    <TabScreen>
      <ScreenHeader
        title="Places"
        subtitle={
          isReordering ? 'Lists of places follow this order' : 'Where your tasks can be done'
        }
      >
        {isReordering ? (
          <Button label="Done" shape="round" onPress={() => setIsReordering(false)} />
        ) : (
          <>
            <Button
              label="Reorder places"
              icon={ArrowUpDown}
              isIconOnly
              variant="tinted"
              shape="round"
              onPress={() => setIsReordering(true)}
            />
            <Button
              label="Add"
              accessibilityLabel="Add place"
              icon={MapPinPlus}
              variant="tinted"
              shape="round"
              onPress={() => navigation.navigate('PlaceEditor', {})}
            />
          </>
        )}
      </ScreenHeader>
      <AnimatedList
        items={places.map((place) => ({ type: 'place', key: place.id, place }))}
        renderItem={({ place }) => <Row place={place} />}
        header={
          <View style={styles.header}>
            <FeatureBanner feature="alerts" style={styles.banner} />
          </View>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6 },
  banner: { marginBottom: SPACING.gap },
});
