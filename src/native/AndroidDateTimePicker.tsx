import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../platform/device';
import { locale } from './device';

export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);

  // The library's own component resets the selection whenever its parent renders.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: locale.uses24HourClock(),
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => cancelDialog(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
