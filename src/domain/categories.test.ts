import { buildCategory } from '@test/record-builders';
import { listSelectableCategories } from './categories';

const listIds = (categories) => listSelectableCategories(categories.map(buildCategory), 'expense').map(({ id }) => id);

it('lists built-in categories in their order, then custom ones by name without accents', () => {
  const categories = [{ id: 'tyres', name: 'Pneus' }, { id: 'toll' }, { id: 'oil', name: 'Óleo' }, { id: 'fuel' }];
  expect(listIds(categories)).toEqual(['fuel', 'toll', 'oil', 'tyres']);
});

it.each([{ archived: true }, { kind: 'revenue' }, { id: 'commission' }])(
  'does not offer %j for an expense',
  (category) => {
    expect(listIds([category])).toEqual([]);
  },
);
