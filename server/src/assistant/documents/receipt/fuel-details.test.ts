import { describe, expect, it } from 'vitest';
import { readPdfText } from '../../../../test/support/read-receipt-text.ts';

function readFuelReceipt(items, footer = '') {
  return readPdfText(`AUTO POSTO EXEMPLO LTDA\nCUPOM FISCAL\n${items}\nTOTAL R$  500,00\n${footer}`);
}

describe('litres', () => {
  it.each([
    ['001 DIESEL S500 312,457 LT X 5,89  1.840,37', 312.457],
    ['001 OLEO DIESEL B S10\n200,000 L  x  6,159  1.231,80', 200],
    ['4  OD B S-10 ADIT  80,645  LT  6,20  500,00', 80.645],
    ['OLEO DIESEL  27101921  060  5656  L  1.000,0000  6,0000  6.000,00', 1000],
    ['GASOLINA COMUM 20.002x2.999  59,98', 20.002],
  ])('are read from %j', (item, expectedLiters) => {
    expect(readFuelReceipt(item).liters).toBe(expectedLiters);
  });

  it('exclude ARLA 32', () => {
    expect(readFuelReceipt('DIESEL S10 200,000 L x 6,159  1.231,80\nARLA 32 20,000 L x 3,50  70,00').liters).toBe(200);
  });

  it("are not taken from the ARLA line when the diesel's quantity is unread", () => {
    expect(readFuelReceipt('DIESEL S10\nARLA 32 20,000 L x 3,50  70,00').liters).toBeNull();
  });

  it('add up when two pumps filled the truck', () => {
    expect(readFuelReceipt('DIESEL S10 200,000 L x 6,00  1.200,00\nDIESEL S10 150,500 L x 6,00  903,00').liters).toBe(
      350.5,
    );
  });

  it('are not counted again from the tax note', () => {
    const entry = readFuelReceipt('DIESEL S10 200,000 L x 6,00  1.200,00', 'ICMS monofasico diesel 200,000 L');

    expect(entry.liters).toBe(200);
  });
});

describe('the odometer', () => {
  it.each([
    ['PLACA: ABC1D23 KM: 412350', 412350],
    ['Hodometro 1.203.554', 1203554],
    ['ROD BR-116 KM 1045', undefined],
    ['KM: 0', undefined],
  ])('of %j is %s', (footer, expectedOdometerKm) => {
    expect(readFuelReceipt('DIESEL S10', footer).odometerKm).toBe(expectedOdometerKm);
  });
});
