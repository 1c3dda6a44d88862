import { getLicenceStatus, isValidLicenceNumber } from './licences';

it.each([
  ['000 000 001 19', true],
  ['00000000118', false],
])('validates the check digits of "%s" as %s', (text, isExpected) => {
  expect(isValidLicenceNumber(text)).toBe(isExpected);
});

it.each([
  [null, 'unknown'],
  ['2027-01-10', 'expired'],
  ['2027-01-11', 'expiring'],
  ['2027-02-10', 'expiring'],
  ['2027-02-11', 'valid'],
])('classifies the expiry %s as %s on 11 January', (licenceExpiry, expectedStatus) => {
  expect(getLicenceStatus(licenceExpiry, '2027-01-11')).toBe(expectedStatus);
});
