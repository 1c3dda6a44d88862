import type { RecordStore } from './record-store.ts';

/** The app translates the names by id. */
const BUILT_IN_CATEGORIES = {
  freight: { name: 'Freight', kind: 'revenue' },
  fuel: { name: 'Fuel', kind: 'expense' },
  toll: { name: 'Toll', kind: 'expense' },
  maintenance: { name: 'Maintenance', kind: 'expense' },
  food: { name: 'Food', kind: 'expense' },
  lodging: { name: 'Lodging', kind: 'expense' },
  other: { name: 'Other', kind: 'expense' },
  'other-revenue': { name: 'Other', kind: 'revenue' },
  commission: { name: 'Commission', kind: 'expense' },
} as const;

type BuiltInCategoryId = keyof typeof BUILT_IN_CATEGORIES;

/** `commission` is created on first use, so that a fleet without settlements is never offered it. */
export const DEFAULT_CATEGORY_IDS = (Object.keys(BUILT_IN_CATEGORIES) as BuiltInCategoryId[]).filter(
  (id) => id !== 'commission',
);

export const FALLBACK_CATEGORY_IDS = { expense: 'other', revenue: 'other-revenue' } as const;

export function isBuiltInCategoryId(id: string): id is BuiltInCategoryId {
  return Object.hasOwn(BUILT_IN_CATEGORIES, id);
}

export async function ensureBuiltInCategory(store: RecordStore, id: BuiltInCategoryId): Promise<void> {
  if (await store.get('category', id)) return;
  store.save('category', { id, ...BUILT_IN_CATEGORIES[id], builtIn: true, updatedAt: new Date().toISOString() });
}

export function getBuiltInCategoryKind(id: BuiltInCategoryId): 'expense' | 'revenue' {
  return BUILT_IN_CATEGORIES[id].kind;
}
