import MapPinCheck from 'lucide-react-native/icons/map-pin-check-inside';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PLACE_STYLES } from '../../constants/placeStyles';
import { createPresetPlaces } from '../../domain/presets';
import type { PresetId } from '../../domain/types';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';

const PRESET_CARDS = [
  { presetId: 'work', title: 'Work', placeStyle: PLACE_STYLES.work },
  { presetId: 'study', title: 'Study', placeStyle: PLACE_STYLES.campus },
  { presetId: 'daily', title: 'Daily life', placeStyle: PLACE_STYLES.shop },
] as const;

export function PresetStep({ onSelect }: { onSelect: (presetId: PresetId) => void }): ReactElement {
  return (
    <>
      <EmptyState
        titleVariant="screenTitle"
        icon={MapPinCheck}
        tone="accent"
        title="Only what you can do here and now"
        message="Pick a set of places to start with. You can change them at any time."
      />
      {PRESET_CARDS.map(({ presetId, title, placeStyle }) => (
        <Card key={presetId} style={styles.card}>
          <ListRow
            {...placeStyle}
            title={title}
            subtitle={createPresetPlaces(presetId)
              .map((place) => place.name)
              .join(', ')}
            onPress={() => onSelect(presetId)}
          />
        </Card>
      ))}
      <Button label="Skip" variant="plain" onPress={() => onSelect('none')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
