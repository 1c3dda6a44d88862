import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimestamp, getDayKey } from '@/domain/time-zone';
import { DatePicker } from './date-picker';
import { DetailRow } from './ui/detail-row';
import { useDates } from './use-dates';

interface DateRowProps {
  label: string;
  value: string | null;
  onChange: (value: string) => void;
  /** "Choose" by default. */
  placeholder?: string;
  error?: string;
}

interface PickerRowProps extends DateRowProps {
  mode: 'date' | 'datetime';
  text: string | null;
}

function PickerRow({ mode, label, value, text, onChange, placeholder, error }: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const [initialDate, setInitialDate] = useState<Date | null>(null);

  function pickDate(date: Date): void {
    setInitialDate(null);
    onChange(date.toISOString());
  }

  return (
    <>
      <DetailRow
        icon={Calendar}
        label={label}
        value={text}
        placeholder={placeholder ?? t('common.choose')}
        error={error}
        onPress={() => setInitialDate(new Date(value ?? Date.now()))}
      />
      {initialDate && (
        <DatePicker mode={mode} value={initialDate} onPick={pickDate} onDismiss={() => setInitialDate(null)} />
      )}
    </>
  );
}

/** Edits an ISO timestamp. */
export function DateTimeRow(props: DateRowProps): ReactElement {
  const { formatDateTime } = useDates();
  return <PickerRow {...props} mode="datetime" text={props.value && formatDateTime(props.value)} />;
}

/** Edits a day key, yyyy-MM-dd. */
export function DayRow({ value, onChange, ...props }: DateRowProps): ReactElement {
  const { timeZone, formatRelativeDay } = useDates();
  return (
    <PickerRow
      {...props}
      mode="date"
      value={value && createTimestamp(value, '12:00', timeZone)}
      text={value && formatRelativeDay(value)}
      onChange={(timestamp) => onChange(getDayKey(timestamp, timeZone))}
    />
  );
}
