import { createErrorResponse } from '@test/fake-api';
import { buildFixes, createTrackingPhone } from '@test/tracking-phone';
import { readTrackFigures } from './track-recorder';
import { defineTrackingTask } from './tracking-task';

/** As after a kill: the task runs again without a session. */
async function createClosedApp() {
  const phone = await createTrackingPhone();
  const detachController = await phone.attachController();
  await phone.device.deliverFixes(buildFixes(0, 10));
  detachController();
  phone.session.close();
  defineTrackingTask(phone.services);
  return phone;
}

it('continues the km after a kill', async () => {
  const { device, store } = await createClosedApp();

  await device.deliverFixes(buildFixes(20));

  expect(readTrackFigures(store, 'trip-1').drivenKm).toBeCloseTo(20);
});

it('uploads the points from before and after a kill', async () => {
  const { device, answerBatches, uploadedBatches } = await createClosedApp();
  answerBatches();

  await device.deliverFixes(buildFixes(20));

  expect(uploadedBatches.flatMap(({ points }) => points)).toHaveLength(3);
});

it('keeps tracking while the server is unreachable', async () => {
  const { device } = await createClosedApp();

  await device.deliverFixes(buildFixes(20));
  await device.deliverFixes(buildFixes(30));

  expect(device.isTracking()).toBe(true);
});

it('stops after the server reports that the trip has ended', async () => {
  const { device, answerBatches } = await createClosedApp();
  answerBatches({ status: 'applied', hasTripEnded: true });

  await device.deliverFixes(buildFixes(20));
  await device.deliverFixes(buildFixes(30));

  expect(device.isTracking()).toBe(false);
});

it('stops after the server reports that the account is deleted', async () => {
  const { api, device } = await createClosedApp();
  api.handlers['POST /track-batches'] = () => createErrorResponse(401, 'account_deleted');

  await device.deliverFixes(buildFixes(20));
  await device.deliverFixes(buildFixes(30));

  expect(device.isTracking()).toBe(false);
});

it('stores nothing for an account that was deleted on this phone', async () => {
  const { api, controller, device, store, attachController } = await createTrackingPhone();
  api.handlers['DELETE /account'] = () => new Response(null, { status: 204 });
  await attachController();
  await device.deliverFixes(buildFixes(0, 10));

  await controller.deleteAccount();
  await device.deliverFixes(buildFixes(20));

  expect(store.getAllKeys()).toEqual([]);
});
