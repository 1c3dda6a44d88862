import { describe, expect, it } from 'vitest';
import { findDates } from './printed-dates.ts';

describe('findDates', () => {
  it.each([
    ['08/01/2027 14:32:10', '2027-01-08', '14:32'],
    ['24/05/201309:14:47', '2013-05-24', '09:14'],
    ['26/10/2011:26', '2020-10-26', '11:26'],
    ['20/0372011', '2011-03-20', null],
    ['o8/01/2o27', '2027-01-08', null],
    ['30.12.26', '2026-12-30', null],
    ['2026-08-15t09:05:00', '2026-08-15', '09:05'],
    ['07 jan 2027 - 10:22', '2027-01-07', '10:22'],
    ['4 de marco de 2026, as 12h05', '2026-03-04', '12:05'],
  ])('reads %j', (text, date, time) => {
    expect(findDates(text)).toMatchObject([{ date, time }]);
  });

  it.each(['31/02/2026', 'lei 12.741/2012', '11.222.333/0001-81', 'servico 01.07.01'])('finds none in %j', (text) => {
    expect(findDates(text)).toEqual([]);
  });
});
