import { tzOffset } from '@date-fns/tz';
import { BRAZILIAN_ZONES, formatTimeZoneName, listTimeZones } from './time-zones';

it.each(Object.entries(BRAZILIAN_ZONES))('agrees with the time zone database on %s', (timeZone, zone) => {
  const date = new Date('2027-01-11T15:00:00.000Z');

  expect((tzOffset(timeZone, date) - tzOffset('America/Sao_Paulo', date)) / 60).toBe(zone?.hoursFromBrasilia);
});

it("lists a phone's foreign zone first, by its city", () => {
  const [firstZone = ''] = listTimeZones('America/Sao_Paulo', 'America/Argentina/Buenos_Aires');

  expect(formatTimeZoneName(firstZone)).toBe('Buenos Aires');
});
