import { formatWithMask, type MaskArray } from 'react-native-mask-input';
import { formatPhoneNumber, isValidPhoneNumber, normalizePhoneNumber } from '@/domain/phone-numbers';

const LETTER = /[A-Z]/;
const DIGIT = /\d/;
/** The old and the Mercosur format differ only in the fifth character. */
const PLATE_MASK = [LETTER, LETTER, LETTER, DIGIT, /[A-Z0-9]/, DIGIT, DIGIT];
const MOBILE_DIGIT_COUNT = 11;

/** In `pattern`, "#" is a digit and any other character is a literal. */
export function createDigitMask(pattern: string): MaskArray {
  return [...pattern].map((character) => (character === '#' ? DIGIT : character));
}

export function maskPlate(text: string): string {
  return formatWithMask({ text: text.toUpperCase(), mask: PLATE_MASK }).masked;
}

/** Never truncates: a number that is typed with its country code is longer than the mask until it is complete. */
export function maskPhoneNumber(text: string): string {
  const digits = normalizePhoneNumber(text);
  if (isValidPhoneNumber(digits)) return formatPhoneNumber(digits);
  if (digits.length > MOBILE_DIGIT_COUNT) return digits;
  return formatWithMask({ text: digits, mask: createDigitMask('(##) #####-####') }).masked;
}
