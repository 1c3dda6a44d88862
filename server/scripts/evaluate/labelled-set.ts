import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { languageSchema } from '../../src/http/field-schemas.ts';

const entryLabelSchema = z.object({
  kind: z.enum(['expense', 'revenue']),
  category: z.string(),
  amountCents: z.int().nullable(),
  city: z.string().nullable(),
  liters: z.number().nullable(),
});

export const messageLabelSchema = z.object({
  text: z.string(),
  language: languageSchema,
  expected: z.array(entryLabelSchema.extend({ daysAgo: z.int() })),
});

export const receiptLabelSchema = entryLabelSchema.extend({ file: z.string(), date: z.iso.date().nullable() });

export type MessageLabel = z.infer<typeof messageLabelSchema>;
export type ReceiptLabel = z.infer<typeof receiptLabelSchema>;

/** A missing file is an empty set. */
export async function readLabels<Label>(filePath: string, labelSchema: z.ZodType<Label>): Promise<Label[]> {
  if (!existsSync(filePath)) return [];
  const result = z.array(labelSchema).safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
