import { isValidCnh } from '@brazilian-utils/brazilian-utils/is-valid-cnh';
import { countDaysBetween } from './calendar';

const EXPIRY_WARNING_DAY_COUNT = 30;

export type LicenceStatus = 'unknown' | 'valid' | 'expiring' | 'expired';

export function normalizeLicenceNumber(text: string): string {
  return text.replace(/\D/g, '');
}

/** A failing check digit is a warning: the number is saved anyway. */
export function isValidLicenceNumber(text: string): boolean {
  return isValidCnh(normalizeLicenceNumber(text));
}

/** A licence is valid through its expiry day. */
export function getLicenceStatus(licenceExpiry: string | null, todayKey: string): LicenceStatus {
  if (licenceExpiry === null) return 'unknown';
  const remainingDayCount = countDaysBetween(todayKey, licenceExpiry);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? 'expiring' : 'valid';
}
