import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { TimePickerProps } from '../../services/NativeViews';

/** Android's time dialog, which opens once on mount and closes on unmount. */
export function DialogTimePicker({
  value,
  uses24HourClock,
  onChange,
  onClose,
}: TimePickerProps): null {
  const handleClose = useEffectEvent(() => onClose());
  const handleConfirm = useEffectEvent((time: Date) => {
    onChange(time);
    onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_event, time) => handleConfirm(time),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}
