import { describe, expect, it } from 'vitest';
import { parseTestMessage } from '../../../test/support/parse-test-message.ts';

describe('amount notation', () => {
  it.each([
    ['87,30', 8730],
    ['87.30', 8730],
    ['R$87,30', 8730],
    ['r$ 87,3', 8730],
    ['3O reais', 3000],
    ['1.5OO', 150000],
    ['87,3o', 8730],
    ['3.000', 300000],
    ['3 mil', 300000],
    ['três mil', 300000],
    ['1.250,50', 125050],
    ['1,250.50', 125050],
    ['R$ 1 250,50', 125050],
    ['quarenta e sete e noventa', 4790],
    ['doze reais e cinco centavos', 1205],
    ['mil e meio', 150000],
    ['um barão', 100000],
    ['meio barão', 50000],
    ['dois pau e meio', 250000],
    ['três e duzentos', 320000],
    ['1,3k', 130000],
    ['4 mil e 70', 407000],
    ['cinquentão', 5000],
    ['oitenta mangos', 8000],
    ['seis vírgula cinco mil', 650000],
    ['fourteen hundred', 140000],
    ['a hundred and five', 10500],
    ['nineteen ninety', 1990],
    ['um milhão', 100000000],
  ])('reads %s as %i cents', (amount, amountCents) => {
    expect(parseTestMessage(`oficina ${amount}`)).toMatchObject([{ amountCents }]);
  });

  it.each(['1.000.000,01', '3 milhões', '0', '9'.repeat(30)])('leaves the out-of-range amount %s empty', (amount) => {
    expect(parseTestMessage(`paguei ${amount} na oficina`)).toMatchObject([{ amountCents: null }]);
  });
});

describe('an amount whose scale depends on the purchase', () => {
  it.each([
    ['dois conto e meio de café', 250],
    ['pedágio doze conto e meio', 1250],
    ['dois conto e meio de diesel', 250000],
    ['recebi onze e trezentos', 1130000],
    ['diesel 2 300', 230000],
    ['abasteci na bomba 2 300 reais', 30000],
    ['coffee three fifty', 350],
    ['hotel three fifty', 35000],
    ['bala 75 centavos', 75],
  ])('reads "%s" as %i cents', (text, amountCents) => {
    expect(parseTestMessage(text)).toMatchObject([{ amountCents }]);
  });

  it.each(['diesel 1.8', 'recebi 6 e meio de frete', 'diesel 640200', 'oficina 1.20,00'])(
    'leaves the implausible amount of "%s" empty',
    (text) => {
      expect(parseTestMessage(text)).toMatchObject([{ amountCents: null }]);
    },
  );
});

describe('calculated amounts', () => {
  it.each([
    ['abasteci 200 L a 6,159', 123180],
    ['o litro tava 5,80 e botei 100 litros', 58000],
    ['cem litros a seis e quinze', 61500],
    ['287,5 litros a 6,09', 175088],
    ['got 50 liters at six twenty per liter', 31000],
    ['3 diárias de 110', 33000],
    ['4 pneus a 2.150 cada', 860000],
    ['frete de 30 toneladas a 200 a tonelada', 600000],
    ['recebi 70% do frete de 10 mil', 700000],
    ['almoço, dei 50 e voltou 14 de troco', 3600],
    ['recebi metade do frete de 9 mil', 450000],
    ['pedágio 17,40 x 2', 3480],
    ['pedágio 17,40 duas vezes', 3480],
    ['pedágio 5 eixos a 11,20', 5600],
    ['coxinha 3 de 8 reais', 2400],
    ['oficina 300 no pix e 200 no dinheiro', 50000],
  ])('calculates "%s" as %i cents', (text, amountCents) => {
    expect(parseTestMessage(text)).toMatchObject([{ amountCents }]);
  });

  it('prefers a stated total to litres × price', () => {
    expect(parseTestMessage('100 litros a 6,00, deu 590')).toMatchObject([{ amountCents: 59000 }]);
  });

  it('keeps the total with its litres when another subject follows', () => {
    expect(parseTestMessage('abasteci 300 litros, deu 1800 e almocei')).toMatchObject([
      { liters: 300, amountCents: 180000 },
      { categoryId: 'food', amountCents: null },
    ]);
  });

  it('does not take a small toll for a price per litre', () => {
    expect(parseTestMessage('abasteci 900 e paguei 9,80 pedágio')).toMatchObject([
      { amountCents: 90000 },
      { amountCents: 980 },
    ]);
  });

  it('does not take a count for an amount', () => {
    expect(parseTestMessage('comprei 1 pneu')).toMatchObject([{ amountCents: null }]);
  });

  it('does not take a grouped amount for a price per litre', () => {
    expect(parseTestMessage('diesel 3.100 reais 520 litros')).toMatchObject([{ amountCents: 310000 }]);
  });
});

describe('numbers that are not money', () => {
  it.each([
    'na BR-381',
    'na br 381',
    'no km 77',
    'placa QRS4B21',
    'placa ABC-1234',
    'com 6 eixos',
    'às 09:15',
    'pneu 275/80 R22.5',
    'óleo 15w40',
    'com 37 toneladas',
    'hodômetro 812.400',
    'do FH 540',
    'nota 48211',
    'com 20 de desconto',
    'lâmpada h4',
    'do 1620',
    'dividido em 3',
  ])('ignores "%s"', (detail) => {
    expect(parseTestMessage(`conserto ${detail} deu 45`)).toMatchObject([{ amountCents: 4500 }]);
  });

  it.each([
    'diesel 1.400, média deu 2,3',
    'diesel 1.400 no posto da 163',
    'pneu 1.400 em 4 parcelas de 350',
    'pneu 1.400 x 4 no cartão',
    'revisão de 90 mil 1.400',
    'carreta 9 eixos pedágio de 1.400',
    'diesel 1400 1400 reais',
  ])('reads one amount in "%s"', (text) => {
    expect(parseTestMessage(text)).toMatchObject([{ amountCents: 140000 }]);
  });

  it.each(['diesel S10 450', 'diesel s-500 450', 'ARLA 32 450'])('ignores the product number in "%s"', (text) => {
    expect(parseTestMessage(text)).toMatchObject([{ amountCents: 45000 }]);
  });
});

describe('self-corrections', () => {
  it.each([
    'janta 40, quer dizer, 45',
    'janta quarenta não quarenta e cinco',
    'dinner was 40, sorry, 45',
    'a janta era 50 mas paguei 45',
  ])('keeps the last amount of "%s"', (text) => {
    expect(parseTestMessage(text)).toMatchObject([{ amountCents: 4500 }]);
  });

  it('keeps the unit of a corrected quantity', () => {
    expect(parseTestMessage('abasteci 300 litros, não, 320')).toMatchObject([{ liters: 320, amountCents: null }]);
  });
});

describe('foreign currency', () => {
  it.each(['almoço 20 dólares', 'paid 45 dollars for lunch', 'janta US$ 30', 'almocei por 9000 pesos'])(
    'leaves the amount of "%s" empty',
    (text) => {
      expect(parseTestMessage(text)).toMatchObject([{ categoryId: 'food', amountCents: null }]);
    },
  );

  it('keeps another entry of the message, in reais', () => {
    expect(parseTestMessage('pedágio 40 reais e almoço 20 dólares')).toMatchObject([
      { amountCents: 4000 },
      { amountCents: null },
    ]);
  });
});
