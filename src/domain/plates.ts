import { convertLicensePlateToMercosul } from '@brazilian-utils/brazilian-utils/convert-license-plate-to-mercosul';
import { LIMITS } from '@/api/generated/limits';

const PLATE_PATTERN = new RegExp(LIMITS.platePattern);

/** The stored form: "abc-1234" is "ABC1234". */
export function normalizePlate(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function isValidPlate(text: string): boolean {
  return PLATE_PATTERN.test(normalizePlate(text));
}

/** True once the fifth character, the only one in which the two formats differ, is a digit. */
export function isOldFormatPlate(plate: string): boolean {
  return /\d/.test(plate.charAt(4));
}

function convertToMercosur(text: string): string {
  const plate = normalizePlate(text);
  return convertLicensePlateToMercosul(plate) || plate;
}

/** An old plate and its Mercosur conversion, such as ABC1234 and ABC1C34, are one vehicle. */
export function findVehicleByPlate<Vehicle extends { plate: string }>(
  vehicles: readonly Vehicle[],
  plate: string,
): Vehicle | undefined {
  return vehicles.find((vehicle) => convertToMercosur(vehicle.plate) === convertToMercosur(plate));
}
