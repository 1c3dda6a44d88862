import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { RECEIPT_CONTEXT } from '../../../test/support/read-receipt-text.ts';
import { createPasswordProtectedPdf, createScannedPdf, createTextPdf } from '../../../test/support/test-documents.ts';
import { createDocumentReader } from './document-reader.ts';

function readFixture(name) {
  return readFileSync(new URL(`../../../test/fixtures/${name}`, import.meta.url));
}

const RECEIPT_JPEG = readFixture('fuel-receipt.jpg');
const RECEIPT_PDF = readFixture('fuel-receipt.pdf');
/** The totals block alone, which OCR reads in a fraction of the time. */
const TOTALS_AREA = { left: 40, top: 530, width: 880, height: 310 };
const EXPECTED_ENTRY = {
  kind: 'expense',
  categoryId: 'fuel',
  amountCents: 129000,
  date: '2027-01-08',
  time: '14:32',
  city: expect.objectContaining({ name: 'Rio Verde', state: 'GO' }),
  liters: 200,
  note: 'Auto Posto Trecho Bom Ltda',
  odometerKm: 412350,
  receiptKey: '52270111222333000181650010000482131100482130',
};

const reader = createDocumentReader();
afterAll(() => reader.close());

function readPhoto(bytes) {
  return reader.readReceipt({ bytes, mime: 'image/jpeg' }, RECEIPT_CONTEXT);
}

function readPdf(bytes) {
  return reader.readReceipt({ bytes, mime: 'application/pdf' }, RECEIPT_CONTEXT);
}

/** Rewrites the dimensions in a baseline JPEG's frame header. */
function setJpegSize(jpeg, side) {
  const bytes = Buffer.from(jpeg);
  const frameHeaderIndex = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(side, frameHeaderIndex + 5);
  bytes.writeUInt16BE(side, frameHeaderIndex + 7);
  return bytes;
}

describe('reading a photo', () => {
  it('gives every field of a fuel receipt', async () => {
    expect(await readPhoto(RECEIPT_JPEG)).toEqual([EXPECTED_ENTRY]);
  });

  it.each([90, 180, 270])('gives the amount when it is rotated by %i degrees', async (degrees) => {
    const bytes = await sharp(RECEIPT_JPEG).extract(TOTALS_AREA).rotate(degrees).toBuffer();

    expect(await readPhoto(bytes)).toMatchObject([{ amountCents: 129000 }]);
  });

  it("gives a licence's fields", async () => {
    expect(await reader.readLicence({ bytes: readFixture('licence.jpg'), mime: 'image/jpeg' })).toEqual({
      name: 'Carlos Exemplo da Silva',
      licenceNumber: '47182936509',
      licenceCategory: 'AE',
      licenceExpiry: '2035-05-15',
    });
  });

  it.each([
    ['a blurred photo', () => sharp(RECEIPT_JPEG).blur(14).toBuffer(), 'no_text_found'],
    ['a photo of one pixel', () => sharp(RECEIPT_JPEG).resize(1, 1).toBuffer(), 'no_text_found'],
    ['an empty file', () => Buffer.alloc(0), 'damaged_file'],
    ['a truncated file', () => RECEIPT_JPEG.subarray(0, RECEIPT_JPEG.length / 2), 'damaged_file'],
    ['an image of 100 megapixels', () => setJpegSize(RECEIPT_JPEG, 10_000), 'image_too_large'],
  ])('refuses %s', async (_, createBytes, code) => {
    await expect(readPhoto(await createBytes())).rejects.toMatchObject({ code });
  });
});

describe('reading a PDF', () => {
  it('gives every field of a fuel receipt', async () => {
    expect(await readPdf(RECEIPT_PDF)).toEqual([EXPECTED_ENTRY]);
  });

  it.each([90, 180, 270])('gives the amount of a page rotated by %i degrees', async (rotation) => {
    const bytes = createTextPdf(['CUPOM FISCAL\nTOTAL R$      42,00\nDinheiro      50,00'], { rotation });

    expect(await readPdf(bytes)).toMatchObject([{ amountCents: 4200 }]);
  });

  it('finds a total on a later page', async () => {
    expect(await readPdf(createTextPdf(['CUPOM FISCAL', 'TOTAL R$ 42,00']))).toMatchObject([{ amountCents: 4200 }]);
  });

  it('runs OCR on a scanned page', async () => {
    const bytes = createScannedPdf(await sharp(RECEIPT_JPEG).extract(TOTALS_AREA).toBuffer(), TOTALS_AREA);

    expect(await readPdf(bytes)).toMatchObject([{ amountCents: 129000 }]);
  });

  it('gives no entry for a letter', async () => {
    const bytes = createTextPdf(['Carta de aviso do dia de folga da equipe de manutenção do pátio']);

    expect(await readPdf(bytes)).toEqual([]);
  });

  it('succeeds while the photo queue is full', async () => {
    const busyReader = createDocumentReader({ maxQueueLength: 1 });
    const photoResult = busyReader.readLicence({ bytes: RECEIPT_JPEG, mime: 'image/jpeg' }).catch(() => null);

    const entries = await busyReader.readReceipt({ bytes: RECEIPT_PDF, mime: 'application/pdf' }, RECEIPT_CONTEXT);
    await Promise.all([busyReader.close(), photoResult]);

    expect(entries).toHaveLength(1);
  });

  it.each([
    ['a blank page', createTextPdf(['']), 'no_text_found'],
    ['an empty file', Buffer.alloc(0), 'damaged_file'],
    ['a truncated file', RECEIPT_PDF.subarray(0, 600), 'damaged_file'],
    ['a file that needs a password', createPasswordProtectedPdf(), 'password_protected_pdf'],
    ['500 pages', createTextPdf(Array(500).fill('TOTAL R$ 1,00')), 'too_many_pages'],
  ])('refuses %s', async (_, bytes, code) => {
    await expect(readPdf(bytes)).rejects.toMatchObject({ code });
  });
});
