import { act, screen } from '@testing-library/react-native';
import { flushUpdates, pressControl } from '@test/user-actions';
import { FAKE_PHOTO } from '@test/fake-services';
import { renderApp } from '@test/render-app';
import { capturePhoto } from '@/components/media/capture-photo';
import type { PermissionStatus } from '@/services/permissions';

async function openCamera(permissionStatus: PermissionStatus = 'granted') {
  const app = await renderApp('/');
  app.device.setPermission('camera', permissionStatus);
  const onCapture = jest.fn();
  act(() => void capturePhoto('receipt').then(onCapture));
  await flushUpdates();
  return { ...app, onCapture };
}

it('gives the photo to the caller', async () => {
  const { onCapture } = await openCamera();

  await pressControl('Tirar foto');

  expect(onCapture).toHaveBeenCalledWith(FAKE_PHOTO);
});

it('gives null when the user closes it', async () => {
  const { onCapture } = await openCamera();

  await pressControl('Fechar');

  expect(onCapture).toHaveBeenCalledWith(null);
});

it('offers the gallery when the permission is blocked', async () => {
  const { onCapture } = await openCamera('blocked');

  await pressControl('Escolher da galeria');

  expect(onCapture).toHaveBeenCalledWith(FAKE_PHOTO);
});

it('starts the preview after the permission is granted in the system settings', async () => {
  const { device } = await openCamera('blocked');
  await pressControl('Abrir ajustes do celular');

  device.setPermission('camera', 'granted');
  act(() => device.setForeground(true));
  await flushUpdates();

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
