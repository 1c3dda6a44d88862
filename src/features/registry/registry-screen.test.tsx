import { screen } from '@testing-library/react-native';
import { buildDriver, buildTruck } from '@test/record-builders';
import { renderApp } from '@test/render-app';

it('counts the records that are not archived', async () => {
  const truck = [buildTruck(), buildTruck({ id: 'truck-2', plate: 'ABC1234', archived: true })];

  await renderApp('/registry', { records: { truck } });

  expect(screen.getByRole('button', { name: /Caminhões/ })).toHaveTextContent(/média1$/);
});

it("warns of an active driver's expired licence only", async () => {
  const driver = [
    buildDriver({ id: 'driver-2', licenceExpiry: '2027-01-10' }),
    buildDriver({ id: 'driver-3', licenceExpiry: '2026-03-01', archived: true }),
  ];

  await renderApp('/registry', { records: { driver } });

  expect(screen.getByText(/CNH venceu/)).toHaveTextContent('CNH venceu em 10 jan 2027');
});
