import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import sharp from 'sharp';
import type { RecordData } from '../../src/sync/schemas/record-types.ts';
import { DEMO_TIME_ZONE } from './demo-records.ts';

const COLUMN_COUNT = 36;
const SEPARATOR = '-'.repeat(COLUMN_COUNT);
const LINE_HEIGHT = 44;

function formatDecimal(value: number, decimalCount: number): string {
  return value.toLocaleString('pt-BR', { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount });
}

function justifyLine(label: string, value: string): string {
  return label + value.padStart(COLUMN_COUNT - label.length);
}

function listReceiptLines(entry: RecordData<'entry'>): string[] {
  const liters = entry.liters ?? 1;
  const total = formatDecimal(entry.amountCents / 100, 2);
  return [
    `${entry.note.toUpperCase()} LTDA`,
    entry.placeName?.replace(', ', ' - ') ?? '',
    SEPARATOR,
    'Documento Auxiliar da Nota Fiscal',
    'de Consumidor Eletrônica',
    SEPARATOR,
    justifyLine('001 OLEO DIESEL B S10', ''),
    justifyLine(`${formatDecimal(liters, 3)} L x ${formatDecimal(entry.amountCents / 100 / liters, 3)}`, total),
    SEPARATOR,
    justifyLine('QTD. TOTAL DE ITENS', '1'),
    justifyLine('VALOR A PAGAR R$', total),
    justifyLine('Cartão de Débito', total),
    SEPARATOR,
    `Emissão: ${format(entry.occurredAt, 'dd/MM/yyyy HH:mm:ss', { in: tz(DEMO_TIME_ZONE) })}`,
    `KM: ${entry.odometerKm}`,
    '',
    'EXEMPLO SEM VALOR FISCAL',
  ];
}

/** Draws a fuel entry's receipt lying on a table, as a JPEG. */
export function renderFuelReceipt(entry: RecordData<'entry'>): Promise<Buffer> {
  const lines = listReceiptLines(entry).map(
    (line, index) => `<text x="420" y="${170 + index * LINE_HEIGHT}" xml:space="preserve">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="1040">
    <rect width="840" height="1040" fill="#4a4238"/>
    <g transform="rotate(-1.5 420 520)" font-family="monospace" font-size="27" text-anchor="middle" fill="#26262b">
      <rect x="80" y="70" width="680" height="900" fill="#f7f5ee"/>${lines.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
