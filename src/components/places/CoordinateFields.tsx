import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { capitalize } from '../../domain/text';
import type { PlaceForm } from '../../hooks/usePlaceForm';
import { TextField } from '../ui/TextField';

const AXES = ['latitude', 'longitude'] as const;

// The decimal pad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function CoordinateFields({ form }: { form: PlaceForm }): ReactElement {
  return (
    <View style={styles.row}>
      {AXES.map((axis) => (
        <TextField
          key={axis}
          label={capitalize(axis)}
          keyboardType={KEYBOARD_TYPE}
          autoCorrect={false}
          value={form.values[axis]}
          onChangeText={(text) => form.setDegreesText(axis, text)}
          onBlur={form.splitPastedPair}
          error={form.errors[axis]?.message}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  field: { flex: 1 },
});
