import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '@/components/category-appearance';
import { IconTile } from '@/components/ui/icon-tile';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useCategoryName } from '@/components/use-category-name';
import { useRecords } from '@/data/hooks/use-records';
import { sortCategories } from '@/domain/categories';
import type { EntryKind } from '@/domain/records';

interface CategorySheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Offers only the categories of this kind. */
  kind?: EntryKind | null;
  onSelect: (categoryId: string) => void;
}

/** Archived categories are offered too, since their entries remain. */
export function CategorySheet({ kind, ...props }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const options = sortCategories(useRecords('category'))
    .filter((category) => !kind || category.kind === kind)
    .map((category) => ({
      value: category.id,
      label: getCategoryName(category.id),
      description: t(`common.${category.kind}`),
      leading: <IconTile {...getCategoryAppearance(category.id)} />,
    }));
  return <OptionSheet title={t('history.filters.categoryId')} options={options} {...props} />;
}
