import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimePickerProps } from '../../services/NativeViews';

/** The iOS spinner, which follows the device's clock format and the app's theme by itself. */
export function InlineTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => reportInitialValue(), []);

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
