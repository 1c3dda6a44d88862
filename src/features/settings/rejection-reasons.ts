import type { PendingChange } from '@/data/records/outbox';
import type { portuguese } from '@/translations/portuguese';

type RejectionReason = keyof typeof portuguese.settings.sync.reasons;

const REASONS_BY_INVALID_FIELD: Record<string, RejectionReason | undefined> = {
  plate: 'plate',
  deleted: 'inUse',
  kind: 'inUse',
  items: 'settled',
};

/** The translation that explains the server's code and field to the user. */
export function getRejectionReason({ type, rejection }: Pick<PendingChange, 'type' | 'rejection'>): RejectionReason {
  const { code, field = '' } = rejection ?? {};
  if (code === 'plan_limit') return 'planLimit';
  if (code === 'missing_parent') return 'missingParent';
  if (code === 'forbidden') return field === 'tripId' || field === 'driverId' ? 'reassigned' : 'forbidden';
  if (type === 'attachment') return 'receipt';
  if (/(At|Date)$/.test(field)) return 'date';
  // `taxId` is a client's CPF or CNPJ, not a reference to a record.
  if (field.endsWith('Id') && field !== 'taxId') return 'reference';
  return REASONS_BY_INVALID_FIELD[field] ?? 'invalid';
}
