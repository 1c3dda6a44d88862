import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '@test/user-actions';
import { buildCategory, buildEntry } from '@test/record-builders';
import { renderApp } from '@test/render-app';

it('saves a revenue category', async () => {
  const { getSession } = await renderApp('/registry/categories/new?id=category-9');
  await pressControl('Receita', 'tab');
  await typeText('Nome', 'Estadia');

  await pressControl('Salvar');

  expect(getSession().records.getRecord('category', 'category-9')).toMatchObject({ name: 'Estadia', kind: 'revenue' });
});

it("refuses a built-in category's translated name, whatever its case and accents", async () => {
  await renderApp('/registry/categories/new');
  await typeText('Nome', ' PEDAGIO ');

  await pressControl('Salvar');

  expect(screen.getByText('Já existe a categoria Pedágio.')).toBeOnTheScreen();
});

it('offers no choice of kind for a category with entries', async () => {
  const records = { category: [buildCategory()], entry: [buildEntry({ categoryId: 'category-1' })] };

  await renderApp('/registry/categories/category-1/edit', { records });

  expect(screen.getByText(/O tipo não muda/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Receita' })).toBeNull();
});

it('has no form for a built-in category', async () => {
  await renderApp('/registry/categories/fuel/edit');

  expect(screen.getByText('Categoria padrão')).toBeOnTheScreen();
});
