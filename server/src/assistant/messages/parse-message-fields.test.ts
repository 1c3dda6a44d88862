import { describe, expect, it } from 'vitest';
import { parseTestMessage } from '../../../test/support/parse-test-message.ts';

describe('category and kind', () => {
  it.each([
    ['botei 500 de óleo', 'expense', 'fuel'],
    ['troca de óleo 500', 'expense', 'maintenance'],
    ['filtro de combustível 90', 'expense', 'maintenance'],
    ['tarifa de pedágio 17', 'expense', 'toll'],
    ['almoço no posto 30', 'expense', 'food'],
    ['hotel com café da manhã 150', 'expense', 'lodging'],
    ['depois do almoço paguei 50 de pedágio', 'expense', 'toll'],
    ['paguei 50 pra dormir no pátio', 'expense', 'lodging'],
    ['parei pra dormir e jantei 32', 'expense', 'food'],
    ['capa de banco 150', 'expense', 'other'],
    ['recebi uma multa de 130', 'expense', 'other'],
    ['entrou um prego no pneu, 50 conto', 'expense', 'maintenance'],
    ['paguei o frete da peça 85', 'expense', 'maintenance'],
    ['frete pago 9.400', 'revenue', 'freight'],
    ['a transportadora pagou 3 mil', 'revenue', 'freight'],
    ['vendi um pneu velho por 200', 'revenue', 'other-revenue'],
    ['got paid 4k for the load', 'revenue', 'freight'],
  ])('reads "%s" as %s in %s', (text, kind, categoryId) => {
    expect(parseTestMessage(text)).toMatchObject([{ kind, categoryId }]);
  });

  it.each([
    ['dizel', 'fuel'],
    ['pedgio', 'toll'],
    ['borraxeiro', 'maintenance'],
    ['almocinho', 'food'],
    ['otel', 'lodging'],
  ])('reads the misspelling %s as %s', (word, categoryId) => {
    expect(parseTestMessage(`${word} 50`)).toMatchObject([{ categoryId }]);
  });

  it.each(['coisa', 'tinta', 'cadeado forte'])('does not correct the real word in "%s"', (words) => {
    expect(parseTestMessage(`comprei ${words} por 15`)).toMatchObject([{ categoryId: 'other', amountCents: 1500 }]);
  });
});

describe('custom categories', () => {
  const customCategories = [
    { id: 'tyres', name: 'Pneus', kind: 'expense' },
    { id: 'wash', name: 'Lavagem', kind: 'expense' },
    { id: 'rent', name: 'Aluguel da carreta', kind: 'revenue' },
  ] as const;

  it.each([
    ['pneu novo 2.300', 'tyres'],
    ['lavgem 120', 'wash'],
    ['lavei o caminhão 120', 'wash'],
    ['aluguel da carreta 3 mil', 'rent'],
    ['diesel 900', 'fuel'],
  ])('files "%s" under %s', (text, categoryId) => {
    expect(parseTestMessage(text, { customCategories })).toMatchObject([{ categoryId }]);
  });

  it("takes the category's kind", () => {
    expect(parseTestMessage('aluguel da carreta 3 mil', { customCategories })).toMatchObject([{ kind: 'revenue' }]);
  });
});

describe('fuel fields', () => {
  it.each(['abasteci 900 km 512300', 'diesel 900, odômetro 512.300', 'abasteci 900 com 512.300 km'])(
    'reads the odometer of "%s"',
    (text) => {
      expect(parseTestMessage(text)).toMatchObject([{ odometerKm: 512300, amountCents: 90000 }]);
    },
  );

  it('does not take a road marker for the odometer', () => {
    expect(parseTestMessage('abasteci 900 no km 512')[0]).not.toHaveProperty('odometerKm');
  });

  it.each(['completei, 1.900', 'tanque cheio 1.900', 'filled up for 1,900'])('marks "%s" as a full tank', (text) => {
    expect(parseTestMessage(text)).toMatchObject([{ fullTank: true }]);
  });

  it('counts ARLA in the amount but not in the litres', () => {
    const entries = parseTestMessage('300 litros de diesel e 20 litros de arla, deu 1.950');

    expect(entries).toMatchObject([{ categoryId: 'fuel', amountCents: 195000, liters: 300 }]);
  });

  it('reads three decimals of litres', () => {
    expect(parseTestMessage('abasteci 412,350 litros')).toMatchObject([{ liters: 412.35 }]);
  });
});

describe('freight payments', () => {
  it.each([
    ['recebi 7 mil de adiantamento', 'advance'],
    ['me adiantaram 7 mil', 'advance'],
    ['caiu o saldo, 3 mil', 'balance'],
    ['recebi o restante do frete, 3 mil', 'balance'],
    ['recebi o saldo de 3 mil, fora o adiantamento', 'balance'],
  ])('reads "%s" as the %s', (text, paymentType) => {
    expect(parseTestMessage(text)).toMatchObject([{ kind: 'revenue', categoryId: 'freight', paymentType }]);
  });

  it('reads waiting pay as new revenue', () => {
    expect(parseTestMessage('recebi o saldo da estadia, 600')[0]).not.toHaveProperty('paymentType');
  });
});

describe('note', () => {
  it.each([
    ['ontem paguei 450 no conserto do para-choque em Betim', 'Conserto do para-choque'],
    ['comprei um chinelo 35', 'Chinelo'],
    ['abasteci 700 reais', ''],
  ])('of "%s" is "%s"', (text, note) => {
    expect(parseTestMessage(text)).toMatchObject([{ note }]);
  });
});
