import type { z } from 'zod/mini';
import { createCheckedTextSchema, type SchemaContext } from '@/components/form/field-schemas';
import { findVehicleByPlate, isValidPlate } from '@/domain/plates';
import type { Trailer, Truck } from '@/domain/records';

/** `vehicles` includes archived ones, and may include the vehicle `recordId` that is being edited. */
export function createPlateSchema(
  { t }: SchemaContext,
  vehicles: readonly (Truck | Trailer)[],
  recordId: string,
): z.ZodMiniString<string> {
  const otherVehicles = vehicles.filter(({ id }) => id !== recordId);
  return createCheckedTextSchema((text) => {
    if (text === '') return t('registry.plate.required');
    if (!isValidPlate(text)) return t('registry.plate.invalid');
    const duplicate = findVehicleByPlate(otherVehicles, text);
    if (!duplicate) return undefined;
    return t(`registry.plate.${duplicate.archived ? 'duplicateArchived' : 'duplicate'}`, { plate: duplicate.plate });
  });
}
