import { describe, expect, it } from 'vitest';
import { readPdfText } from '../../../../test/support/read-receipt-text.ts';

function readPixProof({
  title = 'Comprovante de Pix',
  payer = 'AGRO SUL LTDA',
  payee = 'JOAO DA SILVA MOTORISTA',
  footer = '',
}) {
  return readPdfText(
    `${title}\nValor  R$ 4.200,00\nQuem pagou\nNome  ${payer}\nQuem recebeu\nNome  ${payee}\n${footer}`,
  );
}

describe('a Pix proof', () => {
  it('is an expense noted with the payee when the account paid', () => {
    const entry = readPixProof({ payer: 'JOAO MOTORISTA', payee: 'BORRACHARIA DO ZE' });

    expect(entry).toMatchObject({ kind: 'expense', categoryId: 'maintenance', note: 'Borracharia do Ze' });
  });

  it("is revenue when the payer's own proof names the account as payee", () => {
    expect(readPixProof({ title: 'Pix enviado' })).toMatchObject({ kind: 'revenue', note: 'Agro Sul Ltda' });
  });

  it.each([
    ['Pix recebido', 'revenue'],
    ['Pix enviado', 'expense'],
  ])('follows the title %j when it does not name the account', (title, expectedKind) => {
    expect(readPixProof({ title, payee: 'MARIA SOUZA' }).kind).toBe(expectedKind);
  });

  it.each([
    ['adiantamento soja', 'advance'],
    ['saldo do frete', 'balance'],
  ])('described as %j is a freight payment of type %s', (description, expectedPaymentType) => {
    const entry = readPixProof({ footer: `Descrição  ${description}` });

    expect(entry).toMatchObject({ categoryId: 'freight', paymentType: expectedPaymentType });
  });

  it("does not take the bank account's balance for a freight's", () => {
    const entry = readPixProof({ footer: 'Saldo disponível  R$ 5.000,00' });

    expect(entry).toMatchObject({ categoryId: 'other-revenue', paymentType: undefined });
  });

  it('stays a Pix proof when its description cites a DACTE', () => {
    expect(readPixProof({ footer: 'Descrição  DACTE 1501' }).amountCents).toBe(420000);
  });
});

describe('a recibo', () => {
  it('is an expense when the account paid', () => {
    expect(readPdfText('RECIBO  R$ 250,00\nRecebi de João Motorista\nCarlos Lima CPF 123.456.789-09')).toMatchObject({
      kind: 'expense',
      note: 'Carlos Lima',
    });
  });

  it('is revenue when the account signed it', () => {
    expect(readPdfText('RECIBO  R$ 2.500,00\nRecebi de Agro Sul\nreferente a frete\nJoão Motorista')).toMatchObject({
      kind: 'revenue',
      categoryId: 'freight',
    });
  });
});
