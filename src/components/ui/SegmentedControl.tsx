import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, RADII, SHADOWS } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown after the label in the danger color. */
  badge?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectSegment(segment: Segment<Value>): void {
    haptics.playSelection();
    onChange(segment.value);
  }

  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={role}
            label={segment.badge ? `${segment.label}, ${segment.badge}` : segment.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => selectSegment(segment)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="control"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {segment.label}
              </AppText>
              {segment.badge !== undefined && (
                <AppText
                  variant="control"
                  color="danger"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {segment.badge}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.muted,
  },
  segment: { flexGrow: 1, paddingVertical: 3 },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: RADII.control - 3,
  },
  selectedThumb: { backgroundColor: colors.raised, boxShadow: SHADOWS.raised },
}));
