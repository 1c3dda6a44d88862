import { splitPhrases } from './phrase-list.ts';

const WORDS_BY_VALUE = {
  1: 'um, uma, one',
  2: 'dois, duas, two',
  3: 'tres, three',
  4: 'quatro, four',
  5: 'cinco, five',
  6: 'seis, six',
  7: 'sete, seven',
  8: 'oito, eight',
  9: 'nove, nine',
  10: 'dez, dezao, ten',
  11: 'onze, eleven',
  12: 'doze, twelve',
  13: 'treze, thirteen',
  14: 'catorze, quatorze, fourteen',
  15: 'quinze, quinzao, fifteen',
  16: 'dezesseis, dezasseis, sixteen',
  17: 'dezessete, seventeen',
  18: 'dezoito, eighteen',
  19: 'dezenove, nineteen',
  20: 'vinte, vintao, twenty',
  30: 'trinta, trintao, thirty',
  40: 'quarenta, quarentao, forty, fourty',
  50: 'cinquenta, cincoenta, cinquentao, cinquentinha, fifty',
  60: 'sessenta, sessentao, sixty',
  70: 'setenta, setentao, seventy',
  80: 'oitenta, oitentao, eighty',
  90: 'noventa, noventao, ninety',
  100: 'cem, cento, cenzao, cemzao, cenzinho',
  200: 'duzentos, duzentas, duzento, duzentao',
  300: 'trezentos, trezentas, trezento, trezentao',
  400: 'quatrocentos, quatrocentas, quatrocento, quatrocentao',
  500: 'quinhentos, quinhentas, quinhento, quinhentao',
  600: 'seiscentos, seiscentas, seiscento, seiscentao',
  700: 'setecentos, setecentas, setecento, setecentao',
  800: 'oitocentos, oitocentas, oitocento, oitocentao',
  900: 'novecentos, novecentas, novecento, novecentao',
};

const WORDS_BY_MULTIPLIER = {
  1_000: 'mil, k, milzao, milao, barao, baroes, thousand, grand',
  1_000_000: 'milhao, milhoes, mi, million',
};

function invertTable(wordsByValue: Record<number, string>): Map<string, number> {
  return new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) => splitPhrases(words).map((word) => [word, Number(value)])),
  );
}

export const NUMBER_WORDS = invertTable(WORDS_BY_VALUE);
export const MULTIPLIER_WORDS = invertTable(WORDS_BY_MULTIPLIER);

export const CURRENCY_SYMBOLS = new Set(['$', 'rs', 'brl']);
export const CURRENCY_WORDS = new Set(
  splitPhrases('reais, conto, contos, pila, pilas, pau, paus, mango, mangos, prata, pratas, bucks, dollars, brl'),
);
export const CENT_WORDS = new Set(['centavos', 'centavo', 'cents']);
export const DECIMAL_POINT_WORDS = new Set(['virgula', 'ponto', 'point']);
export const CONJUNCTION_WORDS = new Set(['e', 'and']);
