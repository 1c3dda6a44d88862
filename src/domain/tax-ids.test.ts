import { formatTaxId, isValidTaxId } from './tax-ids';

it.each([
  ['12.ABC.345/01DE-35', true],
  ['12abc34501de35', true],
  ['11.222.333/0001-81', true],
  ['529.982.247-25', true],
  ['12.ABC.345/01DE-36', false],
  ['529.982.247-26', false],
  ['', false],
])('validates "%s" as %s', (text, isExpected) => {
  expect(isValidTaxId(text)).toBe(isExpected);
});

it.each([
  ['12abc34501de35', '12.ABC.345/01DE-35'],
  ['52998224725', '529.982.247-25'],
])('formats %s as %s', (text, expectedText) => {
  expect(formatTaxId(text)).toBe(expectedText);
});
