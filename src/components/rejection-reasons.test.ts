import { getRejectionReason } from './rejection-reasons';

it.each([
  ['truck', 'plan_limit', 'archived', 'planLimit'],
  ['entry', 'missing_parent', 'tripId', 'missingParent'],
  ['entry', 'forbidden', 'tripId', 'reassigned'],
  ['entry', 'forbidden', 'createdBy', 'forbidden'],
  ['truck', 'invalid', 'plate', 'plate'],
  ['entry', 'invalid', 'occurredAt', 'date'],
  ['entry', 'invalid', 'amountCents', 'amount'],
  ['entry', 'invalid', 'categoryId', 'category'],
  ['trip', 'invalid', 'truckId', 'reference'],
  ['client', 'invalid', 'taxId', 'invalid'],
  ['trip', 'invalid', 'deleted', 'inUse'],
  ['attachment', 'invalid', 'storageKey', 'receipt'],
  ['entry', 'invalid', undefined, 'invalid'],
] as const)('explains a %s rejected as %s on %s by %s', (type, code, field, expectedReason) => {
  expect(getRejectionReason({ type, code, field })).toBe(expectedReason);
});
