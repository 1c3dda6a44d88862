import { describe, expect, it } from 'vitest';
import { readOcrText, readPdfText, RECEIPT_CONTEXT } from '../../../../test/support/read-receipt-text.ts';
import { createTextPage } from '../../../../test/support/test-documents.ts';
import { extractEntries } from './receipt-extraction.ts';

const ACCESS_KEY = '52270111222333000181650010000482131100482130';
const ALPHANUMERIC_ACCESS_KEY = '52270112ABC34501DE35550010000482131100482138';

function readReceipt({ header = 'COMERCIAL EXEMPLO LTDA', items = '', footer = '' }) {
  return readOcrText(`${header}\nCUPOM FISCAL\nCODIGO DESCRICAO\n${items}\nTOTAL R$  50,00\n${footer}`);
}

describe('the date', () => {
  it('is the issue date rather than a due or dispatch date', () => {
    const entry = readPdfText(`
      DANFE
      VENCIMENTO    DATA DE SAÍDA    DATA DA EMISSÃO
      05/01/2027    23/12/2026       22/12/2026
      VALOR TOTAL DA NOTA  10,00`);

    expect(entry.date).toBe('2026-12-22');
  });

  it('is the due date of a boleto', () => {
    const entry = readPdfText('Recibo do Pagador\nEmissão: 02/01/2027\nVencimento: 10/01/2027\nValor: 10,00');

    expect(entry.date).toBe('2027-01-10');
  });

  it('is null for a boleto that is not yet due', () => {
    expect(readPdfText('Recibo do Pagador\nVencimento: 12/01/2027\nValor: 10,00').date).toBeNull();
  });

  it('has its time from a later row', () => {
    expect(readReceipt({ footer: 'DATA 30.12.2026\nHORA 17:02' }).time).toBe('17:02');
  });

  it("takes the access key's year when OCR misread it into the future", () => {
    expect(readReceipt({ footer: `${ACCESS_KEY}\n08/01/2028 14:32` }).date).toBe('2027-01-08');
  });

  it('is null when only a deadline is printed', () => {
    expect(readReceipt({ footer: 'Trocas ate 05/01/2027' }).date).toBeNull();
  });
});

describe('the city', () => {
  it.each([
    ['ROD BR-060, KM 388 - RIO VERDE - GO', 'Rio Verde', 'GO'],
    ['Rua Rio de Janeiro, 5, Centro, Nova Odessa/SP', 'Nova Odessa', 'SP'],
    ['AV BRASIL 10 - BOM JESUS - PI', 'Bom Jesus', 'PI'],
    ['AV BRASIL 10, POUSO ALEGRE,\nMG', 'Pouso Alegre', 'MG'],
    ['CENTRO-Seo Juse dos Pinhais-PR', 'São José dos Pinhais', 'PR'],
    ['MOEMA - SAO PAULO - 04524-003', 'São Paulo', 'SP'],
  ])('of %j is %s', (address, name, state) => {
    expect(readReceipt({ header: `LOJA EXEMPLO\n${address}` }).city).toMatchObject({ name, state });
  });

  it("is never the customer's", () => {
    expect(readPdfText('DANFE\nDESTINATÁRIO\nSorriso - MT\nVALOR TOTAL DA NOTA  10,00').city).toBeNull();
  });
});

describe('the category', () => {
  it.each([
    ['AUTO POSTO EXEMPLO', 'DIESEL S10\nCAFE', 'fuel'],
    ['AUTO POSTO EXEMPLO', 'ARLA 32', 'fuel'],
    ['AUTO POSTO EXEMPLO', 'REFEICAO', 'food'],
    ['AUTO POSTO EXEMPLO', 'FILTRO DIESEL', 'maintenance'],
    ['AUTO POSTO EXEMPLO', 'LUBRAX ATF 1 LT', 'maintenance'],
    ['SUPERHERCADO CENTRAL', 'VASSOURA', 'food'],
    ['SUL DIESEL PECAS', 'JUNTA', 'maintenance'],
    ['HOTEL DA SERRA', 'DIARIA\nAGUA MINERAL', 'lodging'],
    ['PAPELARIA CENTRAL', 'CANETA', 'other'],
  ])('at %j for %j is %s', (header, items, expectedCategoryId) => {
    expect(readReceipt({ header, items }).categoryId).toBe(expectedCategoryId);
  });
});

describe('the note', () => {
  it("is the issuer's name without its tax id, in title case", () => {
    const entry = readReceipt({ header: 'CNPJ: 11.222.333/0001-81 AUTO POSTO DA SERRA LTDA' });

    expect(entry.note).toBe('Auto Posto da Serra Ltda');
  });

  it('is not a misread highway address', () => {
    expect(readReceipt({ header: 'DROGARIA CENTRAL\nRODOUIA RAPOSO TAUARES, COTIA SA' }).note).toBe('Drogaria Central');
  });
});

describe('the receipt key', () => {
  it('is the access key, also when it wraps', () => {
    expect(readReceipt({ footer: `${ACCESS_KEY.slice(0, 24)}\n${ACCESS_KEY.slice(24)}` }).receiptKey).toBe(ACCESS_KEY);
  });

  it('may hold an alphanumeric CNPJ', () => {
    expect(readReceipt({ footer: ALPHANUMERIC_ACCESS_KEY }).receiptKey).toBe(ALPHANUMERIC_ACCESS_KEY);
  });

  it('is not an access key whose check digit fails', () => {
    expect(readReceipt({ footer: ACCESS_KEY.replace('48213', '48218') }).receiptKey).toBeUndefined();
  });

  it("is the same for a Pix id's PDF text and its look-alike reading", () => {
    const pdfEntry = readPdfText('Pix enviado\nR$ 10,00\nID: E18236120202701071322sOa1B2c3D4e');
    const photoEntry = readOcrText('Pix enviado\nR$ 10,00\nID: E18236120202701071322S0alB2c3D4e');

    expect([pdfEntry.receiptKey, photoEntry.receiptKey]).toEqual(Array(2).fill('E18236120202701071322S0A1B2C3D4E'));
  });

  it('tells two equal tolls of one day apart by their time', () => {
    const readTollKey = (time) => readOcrText(`PEDAGIO\n05/01/2027 ${time}\nTARIFA  16,00`).receiptKey;

    expect(new Set(['03:18', '03:18', '05:40'].map(readTollKey)).size).toBe(2);
  });
});

describe('extractEntries', () => {
  const createInvoicePage = (accessKey, total) => createTextPage(`DANFE\n${accessKey}\nVALOR TOTAL DA NOTA  ${total}`);

  it('gives an entry for each document in a PDF', () => {
    const pages = [createInvoicePage(ACCESS_KEY, '10,00'), createInvoicePage(ALPHANUMERIC_ACCESS_KEY, '20,00')];

    expect(extractEntries(pages, RECEIPT_CONTEXT).map((entry) => entry.amountCents)).toEqual([1000, 2000]);
  });

  it('gives one entry for a document printed twice', () => {
    const pages = [createInvoicePage(ACCESS_KEY, '10,00'), createInvoicePage(ACCESS_KEY, '10,00')];

    expect(extractEntries(pages, RECEIPT_CONTEXT).map((entry) => entry.amountCents)).toEqual([1000]);
  });

  it('gives an entry without an amount for a recibo whose handwriting is unread', () => {
    expect(readOcrText('RECIBO\nCNPJ 11.222.333/0001-81\nValor').amountCents).toBeNull();
  });

  it('gives an entry for an untitled bill whose misread total is confirmed', () => {
    expect(readOcrText('SUBTUTAL  99,00\nTUTAL  99,00').amountCents).toBe(9900);
  });

  it.each([
    ['a road sign', 'PEDAGIO A 500 METROS'],
    ['a menu', 'Prato feito  25,00\nSuco  8,00'],
    ['a cargo manifest', 'DAMDFE\nValor total  180.000,00'],
  ])('gives no entry for %s', (_, text) => {
    expect(readOcrText(text)).toBeUndefined();
  });
});
