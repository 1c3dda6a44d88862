import { describe, expect, it } from 'vitest';
import { parseTestMessage } from '../../../test/support/parse-test-message.ts';

describe('date', () => {
  it.each([
    ['hoje', '2027-03-17'],
    ['ontem', '2027-03-16'],
    ['antes de ontem', '2027-03-15'],
    ['faz três dias', '2027-03-14'],
    ['a week ago', '2027-03-10'],
    ['terça passada', '2027-03-16'],
    ['quarta', '2027-03-17'],
    ['quarta passada', '2027-03-10'],
    ['segunda da semana passada', '2027-03-08'],
    ['dia 5', '2027-03-05'],
    ['dia 30', '2027-01-30'],
    ['28/12', '2026-12-28'],
    ['02/03/2027', '2027-03-02'],
    ['dia 3 de março', '2027-03-03'],
    ['on March 9th', '2027-03-09'],
  ])('reads "%s" as %s', (words, date) => {
    expect(parseTestMessage(`almoço 30 reais ${words}`)).toMatchObject([{ date, amountCents: 3000 }]);
  });

  it('accepts month before day in English', () => {
    expect(parseTestMessage('lunch 30 on 3/15', { language: 'en' })).toMatchObject([{ date: '2027-03-15' }]);
  });

  it.each(['segunda via do documento 90', 'quinta roda 900', 'seguro 900 vence dia 20', 'hotel 90 em 31/02'])(
    'finds none in "%s"',
    (text) => {
      expect(parseTestMessage(text)).toMatchObject([{ date: null }]);
    },
  );
});

describe('time', () => {
  it.each([
    ['às 14h30', '14:30'],
    ['às 7', '07:00'],
    ['às duas e meia da tarde', '14:30'],
    ['às dez e vinte', '10:20'],
    ['at 9 pm', '21:00'],
    ['meio-dia', '12:00'],
  ])('reads "%s" as %s', (words, time) => {
    expect(parseTestMessage(`pedágio 30 reais ${words}`)).toMatchObject([{ time, amountCents: 3000 }]);
  });
});

describe('city', () => {
  it.each([
    ['diesel 900 em sete lagoas', 'Sete Lagoas', 'MG'],
    ['diesel 900 rondonopolis', 'Rondonópolis', 'MT'],
    ['diesel 900 em rondonoplis', 'Rondonópolis', 'MT'],
    ['pedágio de jacarei 20', 'Jacareí', 'SP'],
    ['janta 40 em BH', 'Belo Horizonte', 'MG'],
    ['janta 40 em Cascavel', 'Cascavel', 'PR'],
    ['janta 40 em Cascavel/CE', 'Cascavel', 'CE'],
  ])('reads "%s" as %s, %s', (text, name, state) => {
    expect(parseTestMessage(text)).toMatchObject([{ city: { name, state } }]);
  });

  it('chooses the namesake near the sender', () => {
    const entries = parseTestMessage('janta 40 em Cascavel', { position: { lat: -3.73, lng: -38.52 } });

    expect(entries).toMatchObject([{ city: { state: 'CE' } }]);
  });

  it.each([
    'pedágio na serra 30',
    'diesel 900 no posto Ipiranga',
    'diesel 900 em Mato Grosso',
    'presente de natal 80',
    'almoço 30, boa viagem',
    'frete de Sinop pra Santos 9 mil',
  ])('finds none in "%s"', (text) => {
    expect(parseTestMessage(text)).toMatchObject([{ city: null }]);
  });
});
