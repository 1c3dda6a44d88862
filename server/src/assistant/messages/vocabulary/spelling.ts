import { splitPhrases } from './phrase-list.ts';

/** Spellings that sound alike in Brazilian Portuguese, each reduced to one form. Applied in order. */
export const SOUND_REPLACEMENTS: [RegExp, string][] = [
  [/ch/g, 'x'],
  [/^h/, ''],
  [/g(?=[ei])/g, 'j'],
  [/c(?=[ei])|z/g, 's'],
  [/k/g, 'c'],
  [/(?<=[ae])l(?![aeiouhl])/g, 'u'],
  [/m(?=[bp])/g, 'n'],
  [/ie/g, 'i'],
  [/ji(?=o)/g, 'j'],
  [/ss/g, 's'],
];

/** The words that users type most, and so mistype most. */
export const FREQUENT_WORDS = splitPhrases(`paguei, gastei, comprei, recebi, coloquei, abasteci, almocei, jantei, ontem,
  anteontem, litros, reais, centavos, hodometro, diesel, pedagio, almoco, janta, lanche, marmita, marmitex, hotel,
  pousada, pernoite, oficina, mecanico, conserto, revisao, frete, estadia, gasolina, farmacia, pneu, duzentos,
  yesterday, received, spent, bought, thousand, hundred, freight, lunch, fuel`);

/** Real words that are one slip away from a vocabulary word, or sound like one. */
export const LOOKALIKE_WORDS =
  splitPhrases(`frente, estadio, estada, estaria, conserva, conservo, recebo, recibo, recebe,
  compre, pague, gaste, abasteco, abastece, abastecia, almoce, almoca, jante, pausada, poupada, revisa, completo,
  completa, passagens, paisagem, pastagem, chaveiro, sinto, cinto, senso, feche, pesa, lance, fright, weight,
  height, once, dose, sento, zinco, pisa`);
