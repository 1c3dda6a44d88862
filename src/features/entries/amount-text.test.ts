import { formatAmountText, getImpliedCents } from './amount-text';

it.each([
  [62_000, '620'],
  [8_730, '87,30'],
  [125_000, '1.250,00'],
])('writes %i cents as %s', (cents, expectedText) => {
  expect(formatAmountText(cents, 'pt-BR')).toBe(expectedText);
});

it.each([
  ['', ',00'],
  ['620', ',00'],
  ['3.000', ',00'],
  ['87,', '00'],
  ['87.3', '0'],
  ['87,30', ''],
  ['abc', ''],
])('completes "%s" with "%s"', (text, expectedSuffix) => {
  expect(getImpliedCents(text, 'pt-BR')).toBe(expectedSuffix);
});
