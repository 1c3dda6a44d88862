import { createTimestamp, getLocalDateTime, getMonthKey } from './time-zone';

it('counts 31 January at 22:30 in São Paulo as January', () => {
  expect(getMonthKey('2027-02-01T01:30:00.000Z', 'America/Sao_Paulo')).toBe('2027-01');
});

it.each([
  ['America/Sao_Paulo', '2027-01-11T00:00', '2027-01-11T03:00:00.000Z'],
  ['America/Rio_Branco', '2027-01-10T22:00', '2027-01-11T03:00:00.000Z'],
  ['UTC', '2027-01-07T00:00', '2027-01-07T00:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-11T08:45', '2027-01-11T03:00:00.000Z'],
  ['America/New_York', '2027-03-14T01:59', '2027-03-14T06:59:00.000Z'],
  ['America/New_York', '2027-03-14T03:00', '2027-03-14T07:00:00.000Z'],
])('converts %s %s to and from UTC', (timeZone, localDateTime, timestamp) => {
  const [dayKey, time] = localDateTime.split('T');
  expect(createTimestamp(dayKey, time, timeZone)).toBe(timestamp);
  expect(getLocalDateTime(timestamp, timeZone)).toBe(localDateTime);
});

it('starts a day whose midnight was skipped at 01:00', () => {
  expect(createTimestamp('2018-11-04', '00:00', 'America/Sao_Paulo')).toBe('2018-11-04T03:00:00.000Z');
});

it("uses the phone's zone for a zone name that the engine rejects", () => {
  expect(getLocalDateTime('2027-01-11T03:00:00.000Z', 'Unknown/Zone')).toBe('2027-01-11T12:00');
});
