import { assert, constantFrom, array, oneof, property, string } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseTestMessage } from '../../../test/support/parse-test-message.ts';
import { LIMITS } from '../../limits.ts';

describe('several entries', () => {
  it.each([
    'almoço 35 pedágio 12',
    '35 almoço 12 pedágio',
    '35 de almoço e 12 de pedágio',
    'almoço 35 e 12 de pedágio',
    'almoço trinta e cinco pedágio doze',
    'almoço: 35\npedágio: 12',
    'almoço 35, pedágio 12, total 47',
    'gastei 47: 35 no almoço e 12 no pedágio',
    'lunch 35 and 12 in tolls',
  ])('splits "%s"', (text) => {
    expect(parseTestMessage(text)).toMatchObject([
      { categoryId: 'food', amountCents: 3500 },
      { categoryId: 'toll', amountCents: 1200 },
    ]);
  });

  it('does not take a small price for the quantity of the next item', () => {
    expect(parseTestMessage('banho 10 pernoite 50')).toMatchObject([{ amountCents: 1000 }, { amountCents: 5000 }]);
  });

  it.each([
    ['café 3 janta 28', [300, 2800]],
    ['pedágio 23,40 31,20', [2340, 3120]],
    ['pedágios 22, 35 e 19', [2200, 3500, 1900]],
    ['pedágio ida 40 volta 55', [4000, 5500]],
    ['paguei 40 de pedágio e paguei 55', [4000, 5500]],
    ['2 pedágios de 20 e 1 de 55', [4000, 5500]],
    ['dois pedágios, um de 40 e outro de 55', [4000, 5500]],
    ['janta 40 e 15 o banho', [4000, 1500]],
    ['janta 40 o pudim foi 25', [4000, 2500]],
    ['diesel 900 chiclete 5', [90000, 500]],
    ['abasteci 900 mas o chiclete foi 5', [90000, 500]],
    ['mercado 90 farmácia 40 cigarro 12', [9000, 4000, 1200]],
    ['frete de 6000 e 400 de estadia', [600000, 40000]],
    ['frete de 6000 e frete de 2000', [600000, 200000]],
  ])('keeps every amount of "%s"', (text, expectedAmounts) => {
    expect(parseTestMessage(text).map((entry) => entry.amountCents)).toEqual(expectedAmounts);
  });

  it('repeats the category for an amount with no subject', () => {
    const entries = parseTestMessage('um pedágio de 24 e outro de 31');

    expect(entries).toMatchObject([{ categoryId: 'toll' }, { categoryId: 'toll' }]);
  });

  it('gives each entry its own kind', () => {
    expect(parseTestMessage('recebi 5 mil e gastei 2 mil de diesel')).toMatchObject([
      { kind: 'revenue' },
      { kind: 'expense' },
    ]);
  });

  it('carries an opening date to later entries', () => {
    expect(parseTestMessage('ontem janta 42, hotel 130')).toMatchObject([
      { date: '2027-03-16' },
      { date: '2027-03-16' },
    ]);
  });

  it('carries an opening city to later entries', () => {
    const entries = parseTestMessage('em Uberaba jantei por 39 e paguei 125 de hotel');

    expect(entries).toMatchObject([{ city: { name: 'Uberaba' } }, { city: { name: 'Uberaba' } }]);
  });

  it('drops a plan that follows an entry', () => {
    expect(parseTestMessage('almocei 35 e vou abastecer uns 2 mil')).toMatchObject([{ categoryId: 'food' }]);
  });
});

describe('an entry with no amount', () => {
  it.each([
    ['paguei o borracheiro', 'maintenance'],
    ['abasteci mas esqueci o valor', 'fuel'],
    ['caiu o adiantamento', 'freight'],
  ])('keeps "%s" with an empty amount', (text, categoryId) => {
    expect(parseTestMessage(text)).toMatchObject([{ categoryId, amountCents: null }]);
  });

  it.each(['jantei e abasteci 900', 'jantei abasteci 900', 'paguei a janta e abasteci 900'])(
    'keeps the meal beside the fuel in "%s"',
    (text) => {
      expect(parseTestMessage(text)).toMatchObject([
        { categoryId: 'food', amountCents: null },
        { categoryId: 'fuel', amountCents: 90000 },
      ]);
    },
  );

  it('is not added for an item that shares its verb with a priced one', () => {
    expect(parseTestMessage('comprei luva e lâmpada 60')).toMatchObject([{ amountCents: 6000 }]);
  });
});

describe('a message that is no entry', () => {
  it.each([
    '',
    '👍',
    'boa noite, cheguei bem',
    'quanto gastei de diesel?',
    'amanhã vou trocar os pneus, uns 9 mil',
    'ainda não recebi o saldo de 3 mil',
    'me ofereceram um frete de 7 mil',
    'o hotel aqui custa 200',
    'a oficina pediu 2 mil mas não aceitei',
    'faltam 320 km',
    'chuva forte na 277',
    'I will refuel tomorrow',
  ])('gives no entry for "%s"', (text) => {
    expect(parseTestMessage(text)).toEqual([]);
  });
});

describe('arbitrary text', () => {
  const word = constantFrom(
    ...'diesel recebi mil e meio de a R$ litros km dia às não , 0 1 6,159 99999999 31/02 em Natal'.split(' '),
  );
  const message = array(oneof(word, word, string({ unit: 'grapheme' })), { maxLength: 30, size: 'max' }).map((words) =>
    words.join(' '),
  );

  it('gives only amounts within the limits', () => {
    assert(
      property(message, (text) =>
        parseTestMessage(text).every(
          ({ amountCents }) =>
            amountCents === null ||
            (Number.isInteger(amountCents) && amountCents >= 1 && amountCents <= LIMITS.maxAmountCents),
        ),
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
