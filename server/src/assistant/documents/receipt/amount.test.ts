import { describe, expect, it } from 'vitest';
import { readOcrText, readPdfText } from '../../../../test/support/read-receipt-text.ts';

describe('the amount of a form or a slip', () => {
  it("is the value under a DANFE's VALOR TOTAL DA NOTA", () => {
    const entry = readPdfText(`
      DANFE
      BASE DE CALCULO    VALOR DO ICMS    VALOR TOTAL DOS PRODUTOS
               430,00            51,60                      430,00
      DESCONTO           VALOR DO IPI     VALOR TOTAL DA NOTA
                80,00            12,00                      362,00`);

    expect(entry.amountCents).toBe(36200);
  });

  it("is a DACTE's VALOR A RECEBER, not the cargo's value", () => {
    const entry = readPdfText(`
      DACTE
      VALOR TOTAL DA CARGA    VALOR TOTAL DO SERVIÇO
      180.000,00              9.500,00
      PEDÁGIO  300,00         VALOR TOTAL A RECEBER
                              9.200,00`);

    expect(entry).toMatchObject({ kind: 'revenue', categoryId: 'freight', amountCents: 920000 });
  });

  it("is a DACTE's service total when nothing is marked as receivable", () => {
    expect(readPdfText('DACTE\nVALOR TOTAL DO SERVIÇO\nR$ 9.500,00').amountCents).toBe(950000);
  });

  it("is an NFS-e's net value", () => {
    const entry = readPdfText(`
      NFS-e
      Valor do Serviço    ISS Retido    Valor Líquido da NFS-e
      R$ 1.000,00         R$ 50,00      R$ 950,00`);

    expect(entry.amountCents).toBe(95000);
  });

  it("comes from a boleto's typeable line when no label is legible", () => {
    const entry = readOcrText('Ficha de Compensação\n00190.00009 01149.718601 68524.522114 6 75860000102656');

    expect(entry.amountCents).toBe(102656);
  });

  it('is what was charged when a bill was paid with interest', () => {
    const entry = readPdfText(`
      COMPROVANTE DE PAGAMENTO DE TITULOS
      VALOR DO DOCUMENTO    2.000,00
      JUROS/MULTA              42,00
      VALOR COBRADO         2.042,00`);

    expect(entry.amountCents).toBe(204200);
  });

  it("is a Pix proof's unlabelled amount, not its fee or the account balance", () => {
    const entry = readPdfText('Pix enviado\nR$ 180\nTarifa  R$ 1,50\nSaldo disponível\nR$ 2.340,18');

    expect(entry.amountCents).toBe(18000);
  });

  it("is a tax payment's collected amount, not its principal", () => {
    const entry = readPdfText('COMPROVANTE DE PAGAMENTO\nVALOR PRINCIPAL: R$ 900,00\nVALOR ARRECADADO: R$ 945,00');

    expect(entry.amountCents).toBe(94500);
  });

  it("is a card slip's amount, not one instalment", () => {
    expect(readOcrText('VIA CLIENTE\nVALOR:  1.450,00\n3 PARCELAS DE R$ 483,33').amountCents).toBe(145000);
  });

  it("is a toll ticket's fare, not the cash tendered", () => {
    const entry = readOcrText('PEDAGI0 KM 900\nTARIFA  R$ 16,00\nVALOR RECEBIDO  R$ 20,00\nTROCO  R$ 4,00');

    expect(entry).toMatchObject({ categoryId: 'toll', amountCents: 1600 });
  });

  it("is a recibo's amount in words when its digits are misread", () => {
    const entry = readOcrText('RECIBO  R$ 230,50\na quantia de  duzentos e cinquenta reais e cinquenta centavos');

    expect(entry.amountCents).toBe(25050);
  });

  it("is a recibo's digits when a word is misread", () => {
    expect(readOcrText('RECIBO  R$ 250,00\na quantia de  duzentos e cinqvemta reais').amountCents).toBe(25000);
  });

  it('is null when a slip has two unlabelled amounts', () => {
    expect(readOcrText('VIA CLIENTE\nR$ 80,00\nR$ 35,00').amountCents).toBeNull();
  });
});
