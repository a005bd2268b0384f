import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { TextField } from '../../src/components/ui/TextField';
import type { TimePickerProps } from '../../src/services/NativeViews';

export function FakeTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => reportInitialValue(), []);

  function handleChangeText(text: string): void {
    const time = parse(text, 'HH:mm', value);
    if (isValid(time)) onChange(time);
  }

  return (
    <TextField
      label="Time (HH:mm)"
      defaultValue={format(value, 'HH:mm')}
      onChangeText={handleChangeText}
      autoFocus
    />
  );
}
