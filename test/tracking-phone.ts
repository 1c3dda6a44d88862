import type { components } from '@/api/generated/schema';
import { createSessionController } from '@/data/session/session-controller';
import { attachTrackingController } from '@/data/tracking/tracking-controller';
import { getTrackingState } from '@/data/tracking/tracking-state';
import { defineTrackingTask } from '@/data/tracking/tracking-task';
import type { Trip } from '@/domain/records';
import type { LocationFix } from '@/services/location';
import { buildGeometry, offsetPosition } from './drive-simulation';
import { createFakeApi } from './fake-api';
import { createFakeServices } from './fake-services';
import { buildActiveTrip } from './record-builders';
import { TEST_CREDENTIALS } from './signed-in-phone';

type TrackBatch = components['schemas']['TrackBatch'];

/** 100 km due north. */
export const ROUTED_TRIP = buildActiveTrip({
  routeGeometry: buildGeometry([offsetPosition(0, 0), offsetPosition(0, 100)]),
  routeKm: 100,
});

/** A fix at each of these km of `ROUTED_TRIP`, driven at 60 km/h from its start. */
export function buildFixes(...kms: number[]): LocationFix[] {
  const startMs = Date.parse(ROUTED_TRIP.startedAt ?? '');
  return kms.map((km) => ({ ...offsetPosition(0, km), timestampMs: startMs + km * 60_000, accuracyMeters: 5 }));
}

/** The controller's calls to the fake device are all microtasks. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** A signed-in phone with the tracking task defined. It reports no network, so only `sync` and the task upload. */
export async function createTrackingPhone(trip: Trip = ROUTED_TRIP) {
  const api = createFakeApi();
  const uploadedBatches: TrackBatch[] = [];
  api.putRecords('trip', trip);

  function answerBatches(result: object = { status: 'applied' }): void {
    api.handlers['POST /track-batches'] = ({ body }: { body: { batches: TrackBatch[] } }) => {
      uploadedBatches.push(...body.batches);
      return { results: body.batches.map(({ id }) => ({ id, ...result })) };
    };
  }

  const services = createFakeServices({ fetch: api.fetch });
  services.device.setOnline(false);
  defineTrackingTask(services);
  const controller = createSessionController(services);
  await controller.logIn(TEST_CREDENTIALS);
  const session = controller.snapshotStore.getState().session!;
  await session.sync.syncNow();
  const { store, statusStore } = getTrackingState(session);

  return {
    api,
    services,
    device: services.device,
    controller,
    session,
    store,
    uploadedBatches,
    /** Until this is called, every upload fails. */
    answerBatches,
    getStatus: statusStore.getState,
    sync: () => session.sync.syncNow().then(flushPromises),
    async attachController(): Promise<() => void> {
      const detach = attachTrackingController(session, services, { title: 'Viagem', body: 'Contando os km' });
      await flushPromises();
      return detach;
    },
  };
}
