import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse } from '@test/fake-api';
import { buildActiveTrip, buildFinishedTrip, buildTrip } from '@test/record-builders';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';

const TRIPS = [
  buildFinishedTrip({ id: 'finished', destName: 'Cuiabá, MT' }),
  buildActiveTrip({ id: 'active', destName: 'Santos, SP' }),
];

it('lists only the trips of the chosen status', async () => {
  await renderApp('/trips', { records: { trip: TRIPS } });

  await userEvent.press(screen.getByRole('button', { name: 'Finalizadas' }));

  expect(screen.getByTestId('trip-card')).toHaveTextContent(/Cuiabá/);
});

it('says so when no trip has the chosen status', async () => {
  await renderApp('/trips', { records: { trip: TRIPS } });

  await userEvent.press(screen.getByRole('button', { name: 'Canceladas' }));

  expect(screen.getByText('Nenhuma viagem cancelada')).toBeOnTheScreen();
});

it.each(['/trips', '/trips/trip-1'])('offers a retry at %s after the first sync failed', async (url) => {
  await renderApp(url, { handlers: { 'GET /sync': () => createErrorResponse(503, 'service_unavailable') } });

  expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
});

it('opens the form from the empty state', async () => {
  await renderApp('/trips');

  await userEvent.press(screen.getByRole('button', { name: 'Criar viagem' }));

  expect(screen.getByRole('heading', { name: 'Nova viagem' })).toBeOnTheScreen();
});

it('offers a driver no way to create a trip', async () => {
  await renderApp('/trips', { account: DRIVER_ACCOUNT, records: { trip: [buildTrip()] } });

  expect(screen.getByTestId('trip-card')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Nova viagem' })).toBeNull();
});

it('asks a driver with two active trips to finish one', async () => {
  await renderApp('/trips', { records: { trip: [buildActiveTrip(), buildActiveTrip({ id: 'trip-2' })] } });

  expect(screen.getByText(/duas viagens em andamento/)).toBeOnTheScreen();
});
