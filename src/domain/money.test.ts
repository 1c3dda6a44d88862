import fc from 'fast-check';
import {
  formatCostPerKm,
  formatMoney,
  formatMoneyParts,
  formatPlainAmount,
  formatSignedMoney,
  formatUnitPrice,
  formatWholeMoney,
  parseAmountCents,
} from './money';

it.each([
  [formatMoney(62_000, 'pt-BR'), 'R$ 620,00'],
  [formatMoney(62_000, 'en'), 'R$ 620.00'],
  [formatMoney(100_000_000, 'pt-BR'), 'R$ 1.000.000,00'],
  [formatMoney(-35_720, 'pt-BR'), '−R$ 357,20'],
  [formatSignedMoney(1_740_000, 'pt-BR'), '+R$ 17.400,00'],
  [formatSignedMoney(-0, 'pt-BR'), 'R$ 0,00'],
  [formatWholeMoney(4_189_950, 'pt-BR'), 'R$ 41.900'],
  [formatWholeMoney(-30, 'pt-BR'), 'R$ 0'],
  [formatUnitPrice(6.159, 'pt-BR'), 'R$ 6,159'],
  [formatUnitPrice(6.2, 'pt-BR'), 'R$ 6,20'],
  [formatCostPerKm(null, 'pt-BR'), '—'],
])('formats %s', (text, expectedText) => {
  expect(text).toBe(expectedText.replace(' ', '\u00a0'));
});

it('splits an amount before its decimal separator', () => {
  expect(formatMoneyParts(1_842_460, 'pt-BR')).toEqual({ whole: 'R$\u00a018.424', fraction: ',60' });
});

it.each([
  ['87,30', 8730],
  ['87.30', 8730],
  ['R$87,30', 8730],
  ['r$ 87,3', 8730],
  ['3.000', 300_000],
  ['1.250,50', 125_050],
  ['1,250.50', 125_050],
])('parses "%s" as %d cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

it.each(['', 'R$', '-10', '10,1234', 'dez'])('rejects "%s" as an amount', (text) => {
  expect(parseAmountCents(text)).toBeNull();
});

it.each([formatMoney, formatPlainAmount])('parses back any amount from %p', (formatAmount) => {
  const property = fc.property(fc.nat(100_000_000), fc.constantFrom('pt-BR', 'en'), (cents, language) => {
    expect(parseAmountCents(formatAmount(cents, language))).toBe(cents);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
