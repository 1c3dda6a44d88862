import '@/global.css';
import { act, renderRouter } from 'expo-router/testing-library';
import { hideSnackbar } from '@/components/ui/snackbar';
import { SessionControllerContext } from '@/data/hooks/use-session';
import { createSessionController } from '@/data/session/session-controller';
import { BUILT_IN_CATEGORY_IDS } from '@/domain/categories';
import type { Account, RecordType } from '@/domain/records';
import { type Services, ServicesContext } from '@/services/services';
import { buildAccount, createFakeApi, type FakeApi } from './fake-api';
import { createFakeServices } from './fake-services';
import { buildCategory, buildDriver } from './record-builders';
import { type RecordLists, TEST_CREDENTIALS, TEST_TIME } from './signed-in-phone';

const BUILT_IN_CATEGORIES = BUILT_IN_CATEGORY_IDS.map((id) =>
  buildCategory({
    id,
    name: id,
    builtIn: true,
    kind: id === 'freight' || id === 'other-revenue' ? 'revenue' : 'expense',
  }),
);

const CITIES = [
  { name: 'São Paulo', state: 'SP', lat: -23.55, lng: -46.63 },
  { name: 'Santos', state: 'SP', lat: -23.96, lng: -46.33 },
  { name: 'Sorriso', state: 'MT', lat: -12.54, lng: -55.72 },
  { name: 'Rio Verde', state: 'GO', lat: -17.79, lng: -50.92 },
];

const PAID_TIER = {
  entitlement: { pro: true, expiresAt: null },
  limits: { truckCount: null, driverCount: null, assistantMessageCount: null },
};

export const PAID_ACCOUNT = buildAccount({}, PAID_TIER);
export const DRIVER_ACCOUNT = buildAccount({ role: 'driver', ownerId: 'user-2' }, PAID_TIER);

interface RenderOptions {
  account?: Account;
  records?: RecordLists;
  handlers?: FakeApi['handlers'];
  services?: Partial<Services>;
  isSignedIn?: boolean;
}

/**
 * Renders the whole app at `url`, in Portuguese, over the real store, with fake timers at `TEST_TIME`. Only the network
 * and the device are fakes.
 */
export async function renderApp(
  url: string,
  { account, records = {}, handlers, services: overrides, isSignedIn = true }: RenderOptions = {},
) {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  hideSnackbar();
  const api = createFakeApi(account);
  Object.assign(api.handlers, { 'GET /cities': () => ({ cities: CITIES }) }, handlers);
  api.putRecords('category', ...BUILT_IN_CATEGORIES);
  api.putRecords('driver', buildDriver());
  for (const [type, list] of Object.entries(records))
    list.forEach((record) => api.putRecords(type as RecordType, record));

  const services = createFakeServices({ fetch: api.fetch, ...overrides });
  const controller = createSessionController(services);
  const getSession = () => controller.snapshotStore.getState().session!;
  if (isSignedIn) {
    await controller.logIn(TEST_CREDENTIALS);
    await getSession().sync.syncNow();
  }

  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <SessionControllerContext value={controller}>{children}</SessionControllerContext>
      </ServicesContext>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(100));

  return { api, services, device: services.device, getSession };
}
