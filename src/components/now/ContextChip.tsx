import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getPlaceStyle } from '../../constants/placeStyles';
import { RADII, TONES } from '../../constants/theme';
import { formatPlaceName } from '../../domain/currentPlace';
import { truncateText } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectCurrentPlace } from '../../store/selectors/placeSelectors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// Short enough that the mode stays visible beside the name.
const MAX_VISIBLE_NAME_LENGTH = 14;

export function ContextChip(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { place, mode } = useAppSelector(selectCurrentPlace);
  const isLocating = useAppSelector((state) => state.device.isLocating) && mode === 'auto';
  const hasFix = useAppSelector((state) => state.contextState.lastFixAt !== null);

  const { icon, tone } = getPlaceStyle(place);
  const { color, tint } = TONES[tone];
  const formatLabel = (name: string) =>
    isLocating && !hasFix && !place ? 'Locating…' : `${name} · ${mode}`;
  const placeName = formatPlaceName(place);

  return (
    <Touchable
      label={formatLabel(placeName)}
      accessibilityHint="Changes the current place"
      aria-busy={isLocating}
      onPress={() => navigation.navigate('ContextPicker')}
      style={[styles.chip, { backgroundColor: colors[tint] }]}
    >
      {isLocating ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon icon={icon} size={18} color={color} />
      )}
      <AppText variant="button" color={color} style={styles.label}>
        {formatLabel(truncateText(placeName, MAX_VISIBLE_NAME_LENGTH))}
      </AppText>
      <Icon icon={ChevronDown} size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: 12,
    borderRadius: RADII.sheet,
  },
  spinner: { width: 18, height: 18 },
  label: { flexShrink: 1 },
});
