import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../date-time-picker';

/** Android has separate dialogs for the date and the time, so `datetime` opens one after the other. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  function openDialog(mode: 'date' | 'time', value: Date, onConfirm: (value: Date) => void): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      timeZoneName: props.timeZone,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      positiveButton: { label: props.confirmLabel, textColor: props.accentColor },
      negativeButton: { label: props.cancelLabel, textColor: props.accentColor },
      onValueChange: (_event, pickedValue) => onConfirm(pickedValue),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    });
  }

  const openFirstDialog = useEffectEvent(() => {
    if (props.mode === 'datetime') openDialog('date', props.value, (day) => openDialog('time', day, props.onPick));
    else openDialog(props.mode, props.value, props.onPick);
  });

  useEffect(() => openFirstDialog(), []);

  return null;
}
