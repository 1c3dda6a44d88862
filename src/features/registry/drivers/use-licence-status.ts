import { useTranslation } from 'react-i18next';
import { useDates } from '@/components/use-dates';
import { formatFullDate } from '@/domain/date-format';
import { getLicenceStatus } from '@/domain/licences';
import { useLanguage } from '@/i18n/use-language';

const STATUS_TONES = { unknown: 'muted', valid: 'positive', expiring: 'warning', expired: 'negative' } as const;

interface LicenceDescription {
  text: string;
  tone: (typeof STATUS_TONES)[keyof typeof STATUS_TONES];
  /** Expired, or about to. */
  isWarning: boolean;
}

/** Gives the function that describes a licence by its expiry day. */
export function useLicenceStatus(): (licenceExpiry: string | null) => LicenceDescription {
  const { t } = useTranslation();
  const language = useLanguage();
  const { todayKey } = useDates();
  return (licenceExpiry) => {
    const status = getLicenceStatus(licenceExpiry, todayKey);
    return {
      text: t(`registry.licence.status.${status}`, { date: licenceExpiry && formatFullDate(licenceExpiry, language) }),
      tone: STATUS_TONES[status],
      isWarning: status === 'expired' || status === 'expiring',
    };
  };
}
