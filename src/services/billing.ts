import type { Account } from '@/domain/records';

export type Entitlement = Account['entitlement'];

export interface Offer {
  planId: string;
  priceCents: number;
  period: 'month' | 'year';
}

/** Every status but `granted` leaves the tier unchanged. `unavailable` means that no store is connected. */
export type PurchaseResult =
  { status: 'granted'; entitlement: Entitlement } | { status: 'cancelled' | 'refused' | 'not_found' | 'unavailable' };

/** Each call rejects when the server cannot be reached. */
export interface Billing {
  /** Empty while no store is connected. */
  getOffers(): Promise<Offer[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** `not_found` when the account has no paid tier to restore. */
  restore(): Promise<PurchaseResult>;
  getEntitlement(): Promise<Entitlement>;
}
