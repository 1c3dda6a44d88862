import { createFakeServices } from '@test/fake-services';
import { createServerBilling } from './billing';

function createBilling(body, status = 200) {
  const fetch = async () => new Response(JSON.stringify(body), { status });
  return createServerBilling(createFakeServices({ fetch }));
}

it('offers nothing while no store is connected', async () => {
  expect(await createBilling({}).getOffers()).toEqual([]);
});

it('answers a purchase with unavailable', async () => {
  expect(await createBilling({}).purchase('pro-monthly')).toEqual({ status: 'unavailable' });
});

it('restores a tier that the server holds', async () => {
  const entitlement = { pro: true, expiresAt: null };

  expect(await createBilling({ entitlement }).restore()).toEqual({ status: 'granted', entitlement });
});

it('finds nothing to restore for a free account', async () => {
  const billing = createBilling({ entitlement: { pro: false, expiresAt: null } });

  expect(await billing.restore()).toEqual({ status: 'not_found' });
});

it('rejects when the server fails', async () => {
  await expect(createBilling({ code: 'service_unavailable' }, 503).getEntitlement()).rejects.toThrow();
});
