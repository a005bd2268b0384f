import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getPlaceStyle } from '../../constants/placeStyles';
import { MAX_COMPACT_FONT_SCALE, RADII, TONES } from '../../constants/theme';
import { formatPlaceName } from '../../domain/currentPlace';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectCurrentPlace } from '../../store/selectors/placeSelectors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ContextChip(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { place, mode } = useAppSelector(selectCurrentPlace);
  const isLocating = useAppSelector((state) => state.device.isLocating) && mode === 'auto';
  const hasFix = useAppSelector((state) => state.contextState.lastFixAt !== null);

  const { icon, tone } = getPlaceStyle(place);
  const { color, tint } = TONES[tone];
  const isPlaceUnknown = isLocating && !hasFix && !place;
  const name = isPlaceUnknown ? 'Locating…' : formatPlaceName(place);
  const modeSuffix = isPlaceUnknown ? '' : ` · ${mode}`;
  const textProps = {
    variant: 'button',
    color,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;

  return (
    <Touchable
      label={name + modeSuffix}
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
      <View style={styles.label}>
        <AppText {...textProps} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText {...textProps} style={styles.mode}>
          {modeSuffix}
        </AppText>
      </View>
      <Icon icon={ChevronDown} size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingLeft: 13,
    paddingRight: 10,
    borderRadius: RADII.sheet,
  },
  spinner: { width: 18, height: 18 },
  label: { flexShrink: 1, flexDirection: 'row' },
  name: { flexShrink: 1 },
  mode: { flexShrink: 0 },
});
