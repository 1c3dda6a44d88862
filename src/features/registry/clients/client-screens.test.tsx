import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '@test/user-actions';
import { buildClient } from '@test/record-builders';
import { renderApp } from '@test/render-app';

it('stores an alphanumeric CNPJ and a phone number without their masks', async () => {
  const { getSession } = await renderApp('/registry/clients/new');
  await typeText('Nome', ' Adubos Serra ');
  await typeText('CPF ou CNPJ', '12.abc.345/01de-35');
  await typeText('Telefone', '+55 66 99876-5432');

  await pressControl('Salvar');

  expect(getSession().records.listRecords('client')).toMatchObject([
    { name: 'Adubos Serra', taxId: '12ABC34501DE35', phone: '66998765432' },
  ]);
});

it('refuses a CPF with a wrong check digit', async () => {
  await renderApp('/registry/clients/new');
  await typeText('Nome', 'Adubos Serra');
  await typeText('CPF ou CNPJ', '123.456.789-00');

  await pressControl('Salvar');

  expect(screen.getByText(/Este CPF ou CNPJ não confere/)).toBeOnTheScreen();
});

it('searches a long list without regard to accents', async () => {
  const others = Array.from({ length: 12 }, (_, index) => buildClient({ id: `other-${index}`, name: 'Adubos Serra' }));
  await renderApp('/registry/clients', { records: { client: [buildClient(), ...others] } });

  await typeText('Buscar', 'graos');

  expect(screen.getByText('Grãos do Norte')).toBeOnTheScreen();
  expect(screen.queryByText('Adubos Serra')).toBeNull();
});
