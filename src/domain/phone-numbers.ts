import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { isValidPhone } from '@brazilian-utils/brazilian-utils/is-valid-phone';

/** Digits with the area code, without the country code or the trunk prefix 0. */
export function normalizePhoneNumber(text: string): string {
  return text.replace(/\D/g, '').replace(/^(?:55|0)(?=[1-9]{2}\d{8,9}$)/, '');
}

export function isValidPhoneNumber(text: string): boolean {
  return isValidPhone(normalizePhoneNumber(text), { accept: ['mobile', 'landline', 'service'] });
}

/** For a complete number: "(66) 99876-5432". */
export function formatPhoneNumber(text: string): string {
  return formatPhone(normalizePhoneNumber(text), { mask: 'auto' });
}
