import { classifyDay } from './calendar';
import {
  formatAge,
  formatDay,
  formatDayHeader,
  formatDayRange,
  formatMonthName,
  formatNumericDate,
  formatPeriod,
  formatShortMonthName,
  formatTime,
} from './date-format';
import { createCustomPeriod, createMonthPeriod } from './periods';

it.each([
  ['8 jan', 'Jan 8', (language) => formatDay('2027-01-08', language, '2027-01-11')],
  ['30 dez 2026', 'Dec 30, 2026', (language) => formatDay('2026-12-30', language, '2027-01-11')],
  ['6–7 jan', 'Jan 6–7', (language) => formatDayRange('2027-01-06', '2027-01-07', language)],
  ['6 jan', 'Jan 6', (language) => formatDayRange('2027-01-06', '2027-01-06', language)],
  ['30 jan – 2 fev', 'Jan 30 – Feb 2', (language) => formatDayRange('2027-01-30', '2027-02-02', language)],
  ['30 dez 2026 – 2 jan', 'Dec 30, 2026 – Jan 2', (language) => formatDayRange('2026-12-30', '2027-01-02', language)],
  ['Sexta, 8 jan', 'Friday, Jan 8', (language) => formatDayHeader('2027-01-08', language)],
  ['08/01/2027', '2027-01-08', (language) => formatNumericDate('2027-01-08', language)],
  ['jan 2027', 'Jan 2027', (language) => formatPeriod(createMonthPeriod('2027-01', 'UTC'), language)],
  ['2026', '2026', (language) => formatPeriod(createCustomPeriod('2026-01-01', '2026-12-31', 'UTC'), language)],
  ['março', 'March', (language) => formatMonthName('2027-03', language)],
  ['ago', 'Aug', (language) => formatShortMonthName('2026-08', language)],
])('formats "%s" and "%s"', (expectedPortuguese, expectedEnglish, formatIn) => {
  expect([formatIn('pt-BR'), formatIn('en')]).toEqual([expectedPortuguese, expectedEnglish]);
});

it("formats a time in the account's time zone", () => {
  expect(formatTime('2027-01-11T11:12:00.000Z', 'America/Sao_Paulo')).toBe('08:12');
});

it.each([
  ['2027-01-01', 'today'],
  ['2026-12-31', 'yesterday'],
  ['2027-01-02', 'tomorrow'],
  ['2026-12-30', 'other'],
])('classifies %s as %s on 1 January', (dayKey, expectedClass) => {
  expect(classifyDay(dayKey, '2027-01-01')).toBe(expectedClass);
});

it.each([
  ['2027-01-11T14:48:00.000Z', 'há 12 minutos'],
  ['2027-01-11T14:59:30.000Z', null],
  ['2027-01-11T16:00:00.000Z', null],
])('formats the age of %s as %s', (timestamp, expectedText) => {
  expect(formatAge(timestamp, '2027-01-11T15:00:00.000Z', 'pt-BR')).toBe(expectedText);
});
