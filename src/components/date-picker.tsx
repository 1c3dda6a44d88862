import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/data/hooks/use-session';
import { useLanguage } from '@/i18n/use-language';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { useServices } from '@/services/services';
import { useColorScheme, useThemeColor } from '@/theme/use-theme-colors';

type DatePickerProps = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onPick' | 'onDismiss'
>;

/** The platform's picker, in the account's time zone and the app's language. It shows while mounted. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      timeZone={useAccount().user.timeZone}
      language={useLanguage()}
      colorScheme={useColorScheme()}
      accentColor={useThemeColor('accent')}
      confirmLabel={t('common.confirm')}
      cancelLabel={t('common.cancel')}
      {...props}
    />
  );
}
