import createClient from 'openapi-fetch';
import type { paths } from '@/api/generated/schema';
import type { Billing, Entitlement } from '../billing';
import type { Services } from '../services';

export type ServerConnection = Pick<Services, 'apiUrl' | 'fetch' | 'tokenStorage'>;

/** Billing with no store connected: nothing can be bought, and a tier that the operator granted is read. */
export function createServerBilling({ apiUrl, fetch, tokenStorage }: ServerConnection): Billing {
  const client = createClient<paths>({ baseUrl: apiUrl, fetch });

  async function getEntitlement(): Promise<Entitlement> {
    const headers = { Authorization: `Bearer ${await tokenStorage.readToken()}` };
    const { data, response } = await client.GET('/account', { headers });
    if (!data) throw new Error(`GET /account answered status ${response.status}`);
    return data.entitlement;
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
