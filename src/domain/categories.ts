import type { Category, EntryKind } from './records';
import { compareNames } from './text-folding';

/** In display order. The server creates `commission` when an account closes its first settlement. */
export const BUILT_IN_CATEGORY_IDS = [
  'freight',
  'fuel',
  'toll',
  'maintenance',
  'food',
  'lodging',
  'other',
  'other-revenue',
  'commission',
] as const;

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORY_IDS)[number];

const SIGN_UP_CATEGORY_IDS: Record<EntryKind, BuiltInCategoryId[]> = {
  expense: ['fuel', 'toll', 'maintenance', 'food', 'lodging', 'other'],
  revenue: ['freight', 'other-revenue'],
};

export function isBuiltInCategoryId(categoryId: string): categoryId is BuiltInCategoryId {
  return BUILT_IN_CATEGORY_IDS.some((id) => id === categoryId);
}

function getCategoryRank({ id }: Category): number {
  return isBuiltInCategoryId(id) ? BUILT_IN_CATEGORY_IDS.indexOf(id) : BUILT_IN_CATEGORY_IDS.length;
}

/** Built-in categories in their fixed order, then the user's own by name. */
export function sortCategories(categories: readonly Category[]): Category[] {
  return [...categories].sort((a, b) => getCategoryRank(a) - getCategoryRank(b) || compareNames(a.name, b.name));
}

/** What an entry form offers. Commission is left out because settlements book it. */
export function listSelectableCategories(categories: readonly Category[], kind: EntryKind): Category[] {
  return sortCategories(
    categories.filter((category) => category.kind === kind && !category.archived && category.id !== 'commission'),
  );
}

/** Before the phone has pulled any category, the ones that every account has. */
export function listSelectableCategoryIds(categories: readonly Category[], kind: EntryKind): string[] {
  if (categories.length === 0) return SIGN_UP_CATEGORY_IDS[kind];
  return listSelectableCategories(categories, kind).map(({ id }) => id);
}
