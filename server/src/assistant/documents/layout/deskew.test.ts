import { describe, expect, it } from 'vitest';
import { deskewRegions } from './deskew.ts';
import { createRows, joinRows } from './rows.ts';

/** Places a region at `x`, `y` on a page that is rotated by `angle`. */
function createRegion(text, x, y, angle) {
  const centerX = x * Math.cos(angle) - y * Math.sin(angle);
  const centerY = x * Math.sin(angle) + y * Math.cos(angle);
  return { text, centerX, centerY, angle, width: 100, height: 20, digitConfidence: 1 };
}

describe('deskewRegions', () => {
  it.each([0.2, -0.2, Math.PI / 2])('keeps each label with its amount on a page rotated by %f radians', (angle) => {
    const regions = [
      createRegion('total', 0, 0, angle),
      createRegion('42,00', 500, 0, angle),
      createRegion('troco', 0, 25, angle),
      createRegion('8,00', 500, 25, angle),
    ];

    expect(joinRows(createRows([deskewRegions(regions)]))).toBe('total\t42,00\ntroco\t8,00');
  });

  it('drops text that runs along the margin', () => {
    const regions = [
      createRegion('total', 0, 0, 0),
      createRegion('42,00', 500, 0, 0),
      createRegion('margin', 0, 0, Math.PI / 2),
    ];

    expect(deskewRegions(regions).map((box) => box.text)).toEqual(['total', '42,00']);
  });
});
