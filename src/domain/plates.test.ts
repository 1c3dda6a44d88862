import { buildTruck } from '@test/record-builders';
import { findVehicleByPlate, isOldFormatPlate, isValidPlate, normalizePlate } from './plates';

it.each([
  ['abc-1234', 'ABC1234'],
  ['ABC 1234', 'ABC1234'],
  ['abc1d23', 'ABC1D23'],
])('accepts "%s" and stores it as %s', (text, expectedPlate) => {
  expect(isValidPlate(text)).toBe(true);
  expect(normalizePlate(text)).toBe(expectedPlate);
});

it.each(['', 'ABC123', 'ABC12345', 'AB12345', 'ABC12D3'])('rejects "%s"', (text) => {
  expect(isValidPlate(text)).toBe(false);
});

it.each([
  ['ABC1234', 'abc1c34'],
  ['ABC1C34', 'abc-1234'],
])('treats %s and %s as one vehicle', (plate, typedPlate) => {
  const truck = buildTruck({ plate });
  expect(findVehicleByPlate([truck], typedPlate)).toBe(truck);
});

it('treats ABC1234 and ABC1D34 as two vehicles', () => {
  expect(findVehicleByPlate([buildTruck({ plate: 'ABC1234' })], 'ABC1D34')).toBeUndefined();
});

it.each([
  ['ONX4817', true],
  ['RTA4F21', false],
  ['ONX4', false],
])('tells whether %s has the old format', (plate, expectedResult) => {
  expect(isOldFormatPlate(plate)).toBe(expectedResult);
});
