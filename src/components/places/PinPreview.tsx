import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PLACE_STYLES } from '../../constants/placeStyles';
import { RADII, SPACING, TONES } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import type { PlaceForm } from '../../hooks/usePlaceForm';
import { useRunChange } from '../../hooks/useRunChange';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { changeSettings } from '../../store/thunks/settingsThunks';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** The map, or the offer to load it. Nothing where the device has no map. */
export function PinPreview({ form }: { form: PlaceForm }): ReactElement | null {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { PinMap } = useServices().views;
  const runChange = useRunChange();
  const isMapEnabled = useAppSelector((state) => state.settings.mapEnabled);
  const setMapEnabled = (mapEnabled: boolean) => runChange(changeSettings({ mapEnabled }));
  if (!PinMap) return null;

  if (!isMapEnabled) {
    return (
      <View style={[styles.frame, styles.offer]}>
        <Button label="Show map" icon={MapIcon} shape="round" onPress={() => setMapEnabled(true)} />
        <AppText variant="metadata" color="textSecondary" style={styles.offerText}>
          Apple or Google serves the map and sees which area you look at.
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <View style={styles.map}>
        <PinMap
          pin={form.pin}
          radiusM={form.values.radiusM}
          color={colors[TONES[PLACE_STYLES[form.values.icon].tone].color]}
          isDark={isDark}
          onMovePin={form.setPin}
        />
      </View>
      <View style={styles.caption}>
        <AppText variant="metadata" color="textSecondary" style={styles.captionText}>
          Tap the map to {form.pin ? 'move' : 'set'} the pin.
        </AppText>
        <Button label="Hide map" variant="plain" onPress={() => setMapEnabled(false)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
    backgroundColor: colors.muted,
  },
  offer: { alignItems: 'center', gap: SPACING.gap, padding: SPACING.page },
  offerText: { textAlign: 'center' },
  map: { height: 200 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.card,
    paddingRight: 4,
  },
  captionText: { flex: 1, paddingVertical: SPACING.gap },
}));
