import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimePickerProps } from '../../services/NativeViews';

/** The iOS spinner, which follows the device's clock format and the app's theme by itself. */
export function InlineTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={value}
      onValueChange={(_event, time) => onChange(time)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
