import { describe, expect, it } from 'vitest';
import { readOcrText, readPdfText } from '../../../../test/support/read-receipt-text.ts';

function readTillAmount(text) {
  return readOcrText(`CUPOM FISCAL${text}`).amountCents;
}

describe('the amount of a till receipt', () => {
  it('is VALOR A PAGAR when that differs from VALOR TOTAL', () => {
    const amountCents = readTillAmount(`
      VALOR TOTAL R$        100,00
      DESCONTO R$            10,00
      VALOR A PAGAR R$       90,00`);

    expect(amountCents).toBe(9000);
  });

  it('is not the item count, the cash, the change or the taxes', () => {
    const amountCents = readTillAmount(`
      QTD. TOTAL DE ITENS          2,00
      VALOR TOTAL R$              42,10
      FORMA DE PAGAMENTO  VALOR PAGO R$
      Dinheiro                    50,00
      Troco R$                     7,90
      Total de tributos            5,31`);

    expect(amountCents).toBe(4210);
  });

  it('is not the first value of an item column named VALOR TOTAL', () => {
    const amountCents = readTillAmount(`
      DESCRICAO    QTD    VALOR TOTAL
      CAFE         1             6,00
      PAO          1             4,00
      TOTAL R$                  10,00`);

    expect(amountCents).toBe(1000);
  });

  it('applies a discount that the payments confirm when no VALOR A PAGAR is printed', () => {
    const amountCents = readTillAmount(`
      VALOR TOTAL R$        100,00
      DESCONTO R$            10,00
      Cartao de Debito       60,00
      Dinheiro               30,00`);

    expect(amountCents).toBe(9000);
  });

  it('accepts cash above the total when no change is printed', () => {
    expect(readTillAmount('\nTOTAL R$  18,00\nDinheiro  20,00')).toBe(1800);
  });

  it.each([
    ['UALOR A PAGAR RS  1.231.80', 123180],
    ['T O T A L  R$  1 231,80', 123180],
    ['VALORTOTALR$:1,231.80', 123180],
    ['TOTAL RS  1O,5O', 1050],
  ])('reads the OCR output %j', (line, expectedAmountCents) => {
    expect(readTillAmount(`\n${line}`)).toBe(expectedAmountCents);
  });

  it.each(['TUAL R$  55,37', 'TOTAL R$  55 37'])('accepts the damaged total %j when the payment repeats it', (line) => {
    expect(readTillAmount(`\n${line}\nCartao de Credito  55,37`)).toBe(5537);
  });

  it('comes from items and payment when the total is misread', () => {
    const amountCents = readTillAmount(`
      001 REFEICAO           32,00
      002 SUCO                8,00
      TOTAL R$               48,00
      Cartao de Credito      40,00`);

    expect(amountCents).toBe(4000);
  });

  it('realigns amounts that curled paper moved one row up', () => {
    const amountCents = readTillAmount(`
      Qtde. total de itens      1.301,80
      Valor total R$               11,80
      Desconto R$               1.290,00
      VALOR A PAGAR R$
      FORMA DE PAGAMENTO        1.300,00
      Dinheiro                     10,00
      Troco R$`);

    expect(amountCents).toBe(129000);
  });

  it('is null when the total and the only payment differ by a digit', () => {
    expect(readTillAmount('\nTOTAL R$  68,00\nCartao de Debito  63,00')).toBeNull();
  });

  it('is null when items and subtotal refute the total and the payment', () => {
    const amountCents = readTillAmount(`
      001 REFEICAO           36,00
      002 SUCO                9,00
      Subtotal               45,00
      TOTAL R$               46,00
      Cartao de Credito      46,00`);

    expect(amountCents).toBeNull();
  });

  it('has two decimals when a fuel station prints three', () => {
    const amountCents = readTillAmount(`
      Qtd Total de Itens       1,000
      Valor a Pagar R$     1.252,500
      Dinheiro             1.252,500`);

    expect(amountCents).toBe(125250);
  });

  it('is the total printed in the same row as the cash', () => {
    const amountCents = readTillAmount(`
      DINHEIRO  R$ 50,00     TOTAL R$ 33,70
      TROCO     R$ 16,30`);

    expect(amountCents).toBe(3370);
  });

  it("is a repeated payment with cents when the total's label is hidden", () => {
    const amountCents = readTillAmount(`
                    154,30
                VALOR PAGO
                    154,30`);

    expect(amountCents).toBe(15430);
  });

  it('is null when a doubtful reading has nothing to confirm it', () => {
    expect(readTillAmount('\nTOTAL R$  68,00~')).toBeNull();
  });

  it('is null when only the cash tendered is legible', () => {
    expect(readTillAmount('\nDinheiro  50,00')).toBeNull();
  });

  it('is null above the largest amount that an entry may have', () => {
    expect(readPdfText('CUPOM FISCAL\nTOTAL R$  1.000.000,01').amountCents).toBeNull();
  });
});
