import { formatPhoneNumber, isValidPhoneNumber } from './phone-numbers';

it.each([
  ['66998765432', '(66) 99876-5432'],
  ['+55 66 99876-5432', '(66) 99876-5432'],
  ['066 99876 5432', '(66) 99876-5432'],
  ['55 99876-5432', '(55) 99876-5432'],
  ['1130000000', '(11) 3000-0000'],
  ['08001234567', '0800 123 4567'],
])('accepts "%s" and formats it as %s', (text, expectedText) => {
  expect(isValidPhoneNumber(text)).toBe(true);
  expect(formatPhoneNumber(text)).toBe(expectedText);
});

it.each(['99876-5432', '669987654321'])('rejects "%s"', (text) => {
  expect(isValidPhoneNumber(text)).toBe(false);
});
