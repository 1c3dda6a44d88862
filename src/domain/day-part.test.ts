import { getDayPart } from './day-part';

it.each([
  ['2027-01-11T07:59:00.000Z', 'evening'],
  ['2027-01-11T08:00:00.000Z', 'morning'],
  ['2027-01-11T15:00:00.000Z', 'afternoon'],
  ['2027-01-11T21:00:00.000Z', 'evening'],
])('classifies %s in São Paulo as %s', (timestamp, expectedDayPart) => {
  expect(getDayPart(timestamp, 'America/Sao_Paulo')).toBe(expectedDayPart);
});
