import { createApiClient } from '@/api/api-client';
import type { Billing, Entitlement } from '../billing';
import type { Services } from '../services';

export type ServerConnection = Pick<Services, 'apiUrl' | 'fetch' | 'tokenStorage'>;

/** Billing with no store connected: nothing can be bought, and a tier that the operator granted is read. */
export function createServerBilling({ apiUrl, fetch, tokenStorage }: ServerConnection): Billing {
  const api = createApiClient({ apiUrl, fetch, getToken: () => tokenStorage.readToken() });

  async function getEntitlement(): Promise<Entitlement> {
    return (await api.getAccount()).entitlement;
  }

  return {
    getEntitlement,
    getOffers: async () => [],
    purchase: async () => ({ status: 'unavailable' }),
    async restore() {
      const entitlement = await getEntitlement();
      return entitlement.pro ? { status: 'granted', entitlement } : { status: 'not_found' };
    },
  };
}
