import { splitPhrases } from './phrase-list.ts';

const SPELLINGS_BY_WORD = {
  ';': '\n',
  $: 'r$',
  x: '* ×',
  at: '@',
  hoje: 'hj hje oje',
  ontem: 'ont ontm onte onti ontein',
  anteontem: 'antiontem ontonte antonte anteonte antionte antontem',
  nao: 'n naum nn',
  paguei: 'pg pguei pagei paguey',
  recebi: 'rcb receb recbi',
  pedagio: 'ped pedag pdg',
  abasteci: 'abast abastci basteci',
  almoco: 'almoso almosso aumoco aumosso armoco',
  pneu: 'peneu pineu pneo',
  diesel: 'dieso dizeu diseu disio',
  manutencao: 'manut manutensao',
  combustivel: 'comb combust',
  adiantamento: 'adiant adto adt',
  litros: 'l lt lts ltr ltrs lit liters litres',
  litro: 'liter litre',
  reais: 'real reias reau reis riais reals',
  km: 'kms quilometros quilometro kilometros kilometers kilometres',
  pra: 'para pa',
  que: 'q',
  tambem: 'tb tbm',
  quanto: 'qto qnto qnt',
  depois: 'dps',
  yesterday: 'yday',
};

export const ABBREVIATIONS = new Map(
  Object.entries(SPELLINGS_BY_WORD).flatMap(([word, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, word] as const),
  ),
);

export const HESITATIONS = new Set(splitPhrases('ah, ahn, eh, ee, eee, hum, hm, hmm, uh, uhm, umm, er, ne, tipo'));

/** Words that tie a number to what follows it: "30 de almoço", "50 on tolls". */
export const PREPOSITIONS = new Set(
  splitPhrases('de, do, da, dos, das, no, na, nos, nas, num, numa, em, pro, pra, pelo, pela, com, of, on, for, in, to'),
);

export const ARTICLES = new Set(splitPhrases('o, a, os, as, um, uma, uns, umas, meu, minha, the, an, my, some'));

/** Words that name no purchase: grammar, fillers, forms of address and payment methods. */
export const STOP_WORDS = new Set([
  ...PREPOSITIONS,
  ...ARTICLES,
  ...splitPhrases(`
    eu, me, ele, ela, eles, gente, nois, que, se, so, ja, la, aqui, ali, ai, agora, agorinha, pouco, entao, por, ao, p,
    esse, essa, isso, este, mesmo, assim, bem, muito, tudo, ta, to, tava, foi, era, sao, sim, nao, ok, oi, ola, opa,
    olha, viu, uai, tche, bah, oxe, oxente, visse, mano, cara, rapaz, veio, parceiro, amigo, chefe, patrao, favor,
    bom, boa, dia, tarde, noite, manha, cedo, madrugada, anota, anote, lanca, registra, marca, bota, coloca, poe,
    valeu, obrigado, blz, beleza, kkk, kkkk, rs, pix, dinheiro, cartao, credito, debito, vista, especie, boleto, conta,
    valor, cerca, quase, menos, ou, ida, volta, parei, passei, fiz, tomei, peguei, tive, dei, acabei, primeiro, segundo,
    pediu, queria, fez, mim, ainda, logo, cliente, transportadora, client,
    i, we, he, it, they, was, is, were, had, have, got, at, by, with, from, that, this, just, about, around, like, well,
    okay, please, add, log, here, there, now, cash, card, credit, debit, morning, night, only, one, way, back, /, x`),
]);
