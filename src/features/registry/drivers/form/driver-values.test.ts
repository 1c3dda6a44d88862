import { createDriverValues, parseDriverValues, parseExpiry } from './driver-values';

it('reads an expiry as day, month and year', () => {
  expect(parseExpiry('01/05/2035')).toBe('2035-05-01');
});

it.each(['', '15/05/35', '29/02/2035', '15/13/2035', '15/05/0235'])('reads no expiry from "%s"', (text) => {
  expect(parseExpiry(text)).toBeNull();
});

it.each([
  ['9', 900],
  ['8,35', 835],
  ['8.35', 835],
  ['0', null],
  ['', null],
])('stores the commission "%s" as %s basis points', (commissionPercent, expected) => {
  const values = { ...createDriverValues(undefined, 'pt-BR'), commissionPercent };

  expect(parseDriverValues(values).commissionBasisPoints).toBe(expected);
});
