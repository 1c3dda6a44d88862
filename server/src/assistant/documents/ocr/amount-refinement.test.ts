import { describe, expect, it, vi } from 'vitest';
import { readWithRefinement } from './amount-refinement.ts';

const REGION = { centerX: 500, centerY: 100, width: 30, height: 20, angle: 0 };

function createLine(text, digitConfidence = 0.99) {
  return { text, confidence: 0.9, digitConfidence };
}

async function readText(firstLine, secondLine, otherRegions = []) {
  const readRegion = vi.fn().mockResolvedValueOnce(firstLine).mockResolvedValueOnce(secondLine);
  return (await readWithRefinement(readRegion, REGION, otherRegions)).text;
}

describe('readWithRefinement', () => {
  it('keeps a confident amount', async () => {
    expect(await readText(createLine('47,40', 0.95), createLine('47,48'))).toBe('47,40');
  });

  it('replaces a doubtful amount with a more confident reading', async () => {
    expect(await readText(createLine('47,48', 0.5), createLine('47,40'))).toBe('47,40');
  });

  it('keeps a doubtful amount when the second reading is less confident', async () => {
    expect(await readText(createLine('47,40', 0.8), createLine('47,48', 0.5))).toBe('47,40');
  });

  it('completes a partial amount', async () => {
    expect(await readText(createLine('28'), createLine('28,54'))).toBe('28,54');
  });

  it('does not join a quantity to the price beside it', async () => {
    const priceRegion = { ...REGION, centerX: 560, width: 50 };

    expect(await readText(createLine('1'), createLine('16,50'), [priceRegion])).toBe('1');
  });
});
