import {
  formatDecimalInput,
  formatKm,
  formatKmPerLiter,
  formatLiters,
  formatNumber,
  formatPercent,
  parseDecimal,
} from './numbers';

it.each([
  [formatKm(1245.6, 'pt-BR'), '1.246\u00a0km'],
  [formatKm(1245.6, 'en'), '1,246\u00a0km'],
  [formatLiters(100, 'pt-BR'), '100\u00a0L'],
  [formatLiters(87.5, 'pt-BR'), '87,5\u00a0L'],
  [formatKmPerLiter(2, 'pt-BR'), '2,0\u00a0km/L'],
  [formatKmPerLiter(1000 / 475, 'en'), '2.11\u00a0km/L'],
  [formatKmPerLiter(null, 'en'), '—'],
  [formatPercent(-0.12, 'pt-BR'), '−12%'],
  [formatDecimalInput(1200.5, 'pt-BR'), '1200,5'],
])('formats %s', (text, expectedText) => {
  expect(text).toBe(expectedText);
});

it('drops the sign of a value that rounds to zero', () => {
  expect(formatNumber(-0.2, 'en')).toBe('0');
});

it.each([
  ['2,3', 2.3],
  ['2.3', 2.3],
  [',5', 0.5],
  ['12,', 12],
  ['0,125', 0.125],
  ['1.246', 1246],
  ['1 246', 1246],
  ['1.234.567', 1_234_567],
  ['1.234,567', 1234.567],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it('reads three digits as decimals when the grouped reading exceeds maxValue', () => {
  expect(parseDecimal('6,159', 100)).toBe(6.159);
});

it.each(['', ',', 'abc', '-5', '1e3', '1,2,3', '1.250.50'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
