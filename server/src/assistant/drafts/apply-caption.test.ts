import { describe, expect, it } from 'vitest';
import { buildExtractedEntry } from '../../../test/support/assistant-client.ts';
import { applyCaption } from './apply-caption.ts';

const RECEIPT = buildExtractedEntry({ date: '2026-01-30', time: '07:45', note: 'Posto Trevão', receiptKey: 'key' });

function createCaption(...entryFields) {
  return { text: 'caption', entries: entryFields.map(buildExtractedEntry) };
}

describe('applyCaption', () => {
  it("takes the caption's category and the receipt's other fields", () => {
    const caption = createCaption({ categoryId: 'food', amountCents: null });

    expect(applyCaption([RECEIPT], caption)).toEqual([{ ...RECEIPT, categoryId: 'food' }]);
  });

  it("takes the caption's amount and keeps the receipt's category when the caption names none", () => {
    const caption = createCaption({ categoryId: 'other', amountCents: 60_000 });

    expect(applyCaption([RECEIPT], caption)).toEqual([{ ...RECEIPT, amountCents: 60_000 }]);
  });

  it("drops the receipt's time when the caption states another day", () => {
    const caption = createCaption({ date: '2026-01-29' });

    expect(applyCaption([RECEIPT], caption)).toMatchObject([{ date: '2026-01-29', time: null }]);
  });

  it('adds a caption that states no entry to the note', () => {
    expect(applyCaption([RECEIPT], createCaption())).toMatchObject([{ note: 'Posto Trevão · caption' }]);
  });

  it('cuts a long note between characters', () => {
    const [entry] = applyCaption([RECEIPT], { text: '🚚'.repeat(1000), entries: [] });

    expect(entry.note).toBe(`Posto Trevão · ${'🚚'.repeat(492)}`);
  });

  it("splits the receipt into the caption's entries, on the receipt's date", () => {
    const caption = createCaption({ amountCents: 58_000 }, { categoryId: 'food', amountCents: 4_000 });

    expect(applyCaption([RECEIPT], caption)).toMatchObject([
      { categoryId: 'fuel', amountCents: 58_000, date: '2026-01-30' },
      { categoryId: 'food', amountCents: 4_000, date: '2026-01-30' },
    ]);
  });
});
