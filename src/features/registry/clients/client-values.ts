import { z } from 'zod/mini';
import { createCheckedTextSchema, createTextSchema, type SchemaContext } from '@/components/form/field-schemas';
import type { RecordInput } from '@/data/commands/record-input';
import { isValidPhoneNumber, normalizePhoneNumber } from '@/domain/phone-numbers';
import type { Client } from '@/domain/records';
import { formatTaxId, isValidTaxId, normalizeTaxId } from '@/domain/tax-ids';
import { maskPhoneNumber } from '../input-masks';

interface ClientValues {
  name: string;
  taxId: string;
  phone: string;
}

export function createClientValues(client: Client | undefined): ClientValues {
  return {
    name: client?.name ?? '',
    taxId: formatTaxId(client?.taxId ?? ''),
    phone: maskPhoneNumber(client?.phone ?? ''),
  };
}

export function createClientSchema(context: SchemaContext): z.ZodMiniType<ClientValues, ClientValues> {
  const { t } = context;
  return z.object({
    name: createTextSchema(context, { isRequired: true }),
    taxId: createCheckedTextSchema((text) =>
      text === '' || isValidTaxId(text) ? undefined : t('registry.client.taxIdInvalid'),
    ),
    phone: createCheckedTextSchema((text) =>
      text === '' || isValidPhoneNumber(text) ? undefined : t('registry.client.phoneInvalid'),
    ),
  });
}

export function parseClientValues({ name, taxId, phone }: ClientValues): RecordInput<'client'> {
  return { name: name.trim(), taxId: normalizeTaxId(taxId) || null, phone: normalizePhoneNumber(phone) || null };
}
