import { z } from 'zod/mini';
import { createCheckedTextSchema, createTextSchema, type SchemaContext } from '@/components/form/field-schemas';
import type { RecordInput } from '@/data/commands/record-input';
import type { EntryKind } from '@/domain/records';
import { foldText } from '@/domain/text-folding';

export interface CategoryValues {
  name: string;
  kind: EntryKind;
}

function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/**
 * `otherCategories` carry the names that the user sees. A name is unique across both kinds, because the assistant
 * finds a category by its name alone.
 */
export function createCategorySchema(
  context: SchemaContext,
  otherCategories: readonly { name: string; archived: boolean }[],
): z.ZodMiniType<CategoryValues, CategoryValues> {
  const uniqueNameSchema = createCheckedTextSchema((text) => {
    const duplicate = otherCategories.find(({ name }) => foldText(name) === foldText(normalizeName(text)));
    if (!duplicate) return undefined;
    const messageKey = duplicate.archived ? 'duplicateArchived' : 'duplicate';
    return context.t(`registry.category.${messageKey}`, { name: duplicate.name });
  });
  return z.object({
    name: z.pipe(createTextSchema(context, { isRequired: true }), uniqueNameSchema),
    kind: z.enum(['expense', 'revenue']),
  });
}

export function parseCategoryValues({ name, kind }: CategoryValues): RecordInput<'category'> {
  return { name: normalizeName(name), kind };
}
