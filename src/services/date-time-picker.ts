import type { Language } from '@/domain/records';

/** A modal picker: mount it to open it, and unmount it in `onPick` and `onDismiss`. */
export interface DateTimePickerProps {
  /** `date` keeps the time of day of `value`; `time` keeps its day. */
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** The IANA time zone in which `value` is shown and edited: the account's, not the phone's. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  language: Language;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  confirmLabel: string;
  cancelLabel: string;
  onPick(value: Date): void;
  onDismiss(): void;
}
