import { parse } from 'papaparse';
import { buildCsvOptions } from '@test/csv-options';
import { buildEntry } from '@test/record-builders';
import { createEntriesCsv } from './entries-csv';

function exportRow(entryFields, optionOverrides = {}) {
  const csv = createEntriesCsv([buildEntry(entryFields)], buildCsvOptions('pt-BR', optionOverrides));
  return parse(csv, { header: true, delimiter: ';' }).data[0];
}

it('starts with a byte order mark', () => {
  expect(createEntriesCsv([], buildCsvOptions('pt-BR'))).toMatch(/^\ufeffdate;/);
});

it.each([
  ['pt-BR', '11/01/2027;08:12;Despesa;Combustível;-1250,50;;;;;Jataí, GO;200,5;'],
  ['en', '2027-01-11,08:12,Despesa,Combustível,-1250.50,,,,,"Jataí, GO",200.5,'],
])('uses the delimiter and decimal separator of %s', (language, expectedLine) => {
  const entry = buildEntry({ amountCents: 125_050, placeName: 'Jataí, GO', liters: 200.5 });
  expect(createEntriesCsv([entry], buildCsvOptions(language)).split('\r\n')[1]).toBe(expectedLine);
});

it.each(['=1+1', '+55 66', '-12,50', '@SUM(A1)', '\t=1+1', '=1+1\nsecond line'])(
  'keeps the note %j as text',
  (note) => {
    expect(exportRow({ note }).note).toBe(`'${note}`);
  },
);

it('keeps a client name that looks like a formula as text', () => {
  expect(exportRow({}, { getNames: () => ({ category: 'Frete', client: '=A1' }) }).client).toBe("'=A1");
});

it('keeps delimiters, quotes and line breaks inside one cell', () => {
  const note = 'pneu; "novo"\ntraseiro';
  expect(exportRow({ note }).note).toBe(note);
});
