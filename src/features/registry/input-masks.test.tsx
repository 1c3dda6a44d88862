import { maskPhoneNumber, maskPlate } from './input-masks';

function typeByKey(mask: (text: string) => string, keys: string) {
  return [...keys].reduce((text, key) => mask(text + key), '');
}

describe.each([
  ['abc-1234', 'ABC1234'],
  ['ABC 1234', 'ABC1234'],
  [' abc1d23 ', 'ABC1D23'],
])('the plate "%s"', (text, expected) => {
  it(`is ${expected} when pasted`, () => expect(maskPlate(text)).toBe(expected));

  it(`is ${expected} when typed`, () => expect(typeByKey(maskPlate, text)).toBe(expected));
});

describe.each([
  ['66998765432', '(66) 99876-5432'],
  ['+55 66 99876-5432', '(66) 99876-5432'],
  ['066998765432', '(66) 99876-5432'],
  ['55998765432', '(55) 99876-5432'],
  ['6635441234', '(66) 3544-1234'],
])('the phone number "%s"', (text, expected) => {
  it(`is ${expected} when pasted`, () => expect(maskPhoneNumber(text)).toBe(expected));

  it(`is ${expected} when typed`, () => expect(typeByKey(maskPhoneNumber, text)).toBe(expected));
});
