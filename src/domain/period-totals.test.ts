import { calculateChangeFraction } from './period-totals';

it('measures a change against the previous profit', () => {
  expect(calculateChangeFraction(112, 100)).toBe(0.12);
});

it('reports a smaller loss as a rise', () => {
  expect(calculateChangeFraction(-50, -100)).toBe(0.5);
});

it('reports no change against a profit of 0', () => {
  expect(calculateChangeFraction(100, 0)).toBeNull();
});
