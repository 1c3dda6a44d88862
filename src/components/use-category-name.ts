import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { isBuiltInCategoryId } from '@/domain/categories';

/** Built-in categories are translated; the user's own keep their name. */
export function useCategoryName(): (categoryId: string) => string {
  const { t } = useTranslation();
  const categories = useRecords('category');
  return useCallback(
    (categoryId) =>
      isBuiltInCategoryId(categoryId)
        ? t(`common.categories.${categoryId}`)
        : (categories.find(({ id }) => id === categoryId)?.name ?? t('common.categories.other')),
    [t, categories],
  );
}
