import type { RejectedChange } from '@/data/sync/sync-status';
import type { portuguese } from '@/translations/portuguese';

type RejectionReason = keyof typeof portuguese.common.rejections;

const REASONS_BY_INVALID_FIELD: Record<string, RejectionReason | undefined> = {
  amountCents: 'amount',
  categoryId: 'category',
  plate: 'plate',
  deleted: 'inUse',
  kind: 'inUse',
  items: 'settled',
};

/** The key in `common.rejections` that explains the server's code and field to the user. */
export function getRejectionReason({
  type,
  code,
  field = '',
}: Partial<Pick<RejectedChange, 'type' | 'code' | 'field'>>): RejectionReason {
  if (code === 'plan_limit') return 'planLimit';
  if (code === 'missing_parent') return 'missingParent';
  if (code === 'forbidden') return field === 'tripId' || field === 'driverId' ? 'reassigned' : 'forbidden';
  if (type === 'attachment') return 'receipt';
  if (/(At|Date)$/.test(field)) return 'date';
  // `taxId` is a client's CPF or CNPJ, not a reference to a record.
  const isReference = field.endsWith('Id') && field !== 'taxId';
  return REASONS_BY_INVALID_FIELD[field] ?? (isReference ? 'reference' : 'invalid');
}
