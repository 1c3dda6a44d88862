import { createStore } from 'zustand';
import type { Billing, Entitlement, Offer } from '@/services/billing';
import { createServerBilling, type ServerConnection } from '@/services/phone/billing';

export type PurchaseOutcome = 'granted' | 'refused' | 'cancelled' | 'unavailable';

const OFFERS: Offer[] = [
  { planId: 'pro-monthly', priceCents: 2_990, period: 'month' },
  { planId: 'pro-yearly', priceCents: 29_900, period: 'year' },
];

/** How the fake store answers the next purchase. `unavailable` also hides its offers, as in production. */
export const purchaseOutcomeStore = createStore<PurchaseOutcome>(() => 'granted');

/** Grants or lapses the paid tier through a route that only the server's dev entry has. */
export async function setDevEntitlement(connection: ServerConnection, pro: boolean): Promise<void> {
  const { fetch, apiUrl, tokenStorage } = connection;
  const response = await fetch(`${apiUrl}/dev/entitlement`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${await tokenStorage.readToken()}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ pro }),
  });
  if (!response.ok) throw new Error(`POST /dev/entitlement answered status ${response.status}`);
}

export function createFakeBilling(connection: ServerConnection): Billing {
  const serverBilling = createServerBilling(connection);

  async function grantEntitlement(): Promise<Entitlement> {
    await setDevEntitlement(connection, true);
    return serverBilling.getEntitlement();
  }

  return {
    ...serverBilling,
    getOffers: async () => (purchaseOutcomeStore.getState() === 'unavailable' ? [] : OFFERS),
    async purchase() {
      const status = purchaseOutcomeStore.getState();
      return status === 'granted' ? { status, entitlement: await grantEntitlement() } : { status };
    },
  };
}
