import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import { type ReactElement, useState } from 'react';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { PickerSheet } from '@/services/phone/picker-sheet';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const FULL_PATTERN = INPUT_BY_MODE.datetime.pattern;

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { type, pattern } = INPUT_BY_MODE[props.mode];
  const zoneOption = { in: tz(props.timeZone) };
  const [text, setText] = useState(() => format(props.value, pattern, zoneOption));

  function formatLimit(limit: Date | undefined): string | undefined {
    return limit && props.mode !== 'time' ? format(limit, pattern, zoneOption) : undefined;
  }

  function confirmText(): void {
    const [day, time] = format(props.value, FULL_PATTERN, zoneOption).split('T');
    const fullText = { date: `${text}T${time}`, time: `${day}T${text}`, datetime: text }[props.mode];
    const pickedValue = parse(fullText, FULL_PATTERN, props.value, zoneOption);
    if (isValid(pickedValue)) props.onPick(new Date(pickedValue.getTime()));
  }

  return (
    <PickerSheet {...props} onConfirm={confirmText}>
      <input
        data-testid="date-time-input"
        type={type}
        value={text}
        min={formatLimit(props.minimumDate)}
        max={formatLimit(props.maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={{
          colorScheme: props.colorScheme,
          accentColor: props.accentColor,
          font: '500 17px Outfit',
          margin: '12px 0 28px',
          padding: 14,
          outlineColor: props.accentColor,
          border: `2px solid ${props.accentColor}`,
          borderRadius: 14,
          background: 'transparent',
        }}
      />
    </PickerSheet>
  );
}
