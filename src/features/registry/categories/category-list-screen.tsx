import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '@/components/category-appearance';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useCategoryName } from '@/components/use-category-name';
import { useRecords } from '@/data/hooks/use-records';
import { sortCategories } from '@/domain/categories';
import type { Category } from '@/domain/records';
import { compareStrings } from '@/domain/text-folding';
import { RecordListFrame } from '../list/record-list-frame';
import { RowDetails } from '../list/row-details';
import { getEditPath } from '../registry-types';

function CategoryRow({ record: category }: { record: Category }): ReactElement {
  const { t } = useTranslation();
  const name = useCategoryName()(category.id);
  const icon = <IconTile {...getCategoryAppearance(category.id)} />;
  if (category.builtIn) {
    return (
      <ListRow leading={icon} title={name} trailing={<Badge label={t('registry.category.builtIn')} tone="muted" />} />
    );
  }
  return (
    <ListRow
      leading={icon}
      title={name}
      subtitle={<RowDetails record={category} parts={[category.archived ? t(`common.${category.kind}`) : null]} />}
      onPress={() => router.push(getEditPath('category', category.id))}
    />
  );
}

export function CategoryListScreen(): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  // Expenses before revenue, and in each the user's own first, since only those can be edited.
  const categories = sortCategories(useRecords('category')).sort(
    (a, b) => compareStrings(a.kind, b.kind) || Number(a.builtIn) - Number(b.builtIn),
  );
  return (
    <RecordListFrame
      type="category"
      records={categories}
      row={CategoryRow}
      getSearchText={({ id }) => getCategoryName(id)}
      getSectionTitle={({ kind }) => t(`registry.category.sections.${kind}`)}
    />
  );
}
