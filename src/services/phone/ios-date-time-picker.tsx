import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import type { DateTimePickerProps } from '../date-time-picker';
import { PickerSheet } from './picker-sheet';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);

  return (
    <PickerSheet {...props} onConfirm={() => props.onPick(value)}>
      <NativeDateTimePicker
        mode={props.mode}
        display={props.mode === 'time' ? 'spinner' : 'inline'}
        value={value}
        timeZoneName={props.timeZone}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        locale={props.language}
        themeVariant={props.colorScheme}
        accentColor={props.accentColor}
        onValueChange={(_event, pickedValue) => setValue(pickedValue)}
      />
    </PickerSheet>
  );
}
