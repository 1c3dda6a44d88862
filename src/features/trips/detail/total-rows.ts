import type { BuiltInCategoryId } from '@/domain/categories';
import type { TripTotals } from '@/domain/trip-totals';

export interface TotalRow {
  kind: 'freight' | 'otherRevenue' | 'fuel' | 'toll' | 'maintenance' | 'otherCost';
  /** Gives the row its icon. */
  categoryId: BuiltInCategoryId;
  /** Negative for a cost. */
  signedCents: number;
}

/** Other revenue is listed only when there is some. */
export function listTotalRows(totals: TripTotals): TotalRow[] {
  const rows: TotalRow[] = [
    { kind: 'freight', categoryId: 'freight', signedCents: totals.freightCents },
    { kind: 'otherRevenue', categoryId: 'other-revenue', signedCents: totals.otherRevenueCents },
    { kind: 'fuel', categoryId: 'fuel', signedCents: -totals.fuelCents },
    { kind: 'toll', categoryId: 'toll', signedCents: -totals.tollCents },
    { kind: 'maintenance', categoryId: 'maintenance', signedCents: -totals.maintenanceCents },
    { kind: 'otherCost', categoryId: 'other', signedCents: -totals.otherCostCents },
  ];
  return rows.filter(({ kind, signedCents }) => kind !== 'otherRevenue' || signedCents !== 0);
}
