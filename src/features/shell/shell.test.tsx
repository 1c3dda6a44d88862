import { screen } from '@testing-library/react-native';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';

it('gives an owner the Reports tab', async () => {
  await renderApp('/');

  expect(screen.getByRole('tab', { name: 'Relatórios' })).toBeOnTheScreen();
});

it('gives a driver Settings in place of Reports', async () => {
  await renderApp('/', { account: DRIVER_ACCOUNT });

  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Relatórios' })).toBeNull();
});

it('offers a way home from an unknown link', async () => {
  await renderApp('/unknown');

  expect(screen.getByRole('button', { name: 'Ir para o início' })).toBeOnTheScreen();
});
