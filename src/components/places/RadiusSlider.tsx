import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../domain/limits';
import { formatNumber } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

const RADIUS_STEP_M = 50;

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps): ReactElement {
  const { colors } = useTheme();
  const valueLabel = `${formatNumber(radiusM)} m`;
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="rowTitle">Radius</AppText>
        <AppText color="textSecondary">{valueLabel}</AppText>
      </View>
      <Slider
        // The slider hands its props straight to a native view, which does not read aria-label.
        accessibilityLabel="Radius"
        accessibilityValue={{ text: valueLabel }}
        aria-valuemin={MIN_RADIUS_M}
        aria-valuemax={MAX_RADIUS_M}
        aria-valuenow={radiusM}
        aria-valuetext={valueLabel}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        onValueChange={(value) => onChange(Math.round(value))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE },
});
