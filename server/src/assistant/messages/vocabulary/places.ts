import { createAlternation, splitPhrases } from './phrase-list.ts';

function compileEnding(table: string): RegExp {
  return new RegExp(`(?:^| )${createAlternation(table)}$`);
}

/** Words that introduce where something happened. */
export const LOCATION_PREFIX =
  compileEnding(`em, in, near, outside, outside of, perto de, proximo a, proximo de, cidade de,
  regiao de, altura de, entrada de, saida de, trevo de, saindo de, antes de, depois de, chegando a, passando por`);

/** Words after which "de" introduces a town: "pedágio de Jacareí". */
export const VENUE_PREFIX = compileEnding(
  '(?:pedagio|praca|posto|graal|shell|ipiranga|restaurante|churrascaria|pousada|porto|ceasa|balanca|patio|terminal|hotel|oficina|borracharia|rodoviaria) de',
);

/** Words that introduce a destination, or the name of a business, road or person. */
export const NON_LOCATION_PREFIX =
  compileEnding(`pra, pro, p, p /, ate, sentido, destino, rumo a, to, towards, rodovia, ponte, ponte rio, rua,
  avenida, av, via, transportadora, cliente, seu, dona, viacao, ao, com o, com a, the`);
export const BUSINESS_PREFIX = compileEnding(
  'posto, restaurante, churrascaria, hotel, pousada, oficina, no, na, do, da, at',
);

export const ORIGIN_PREFIX = compileEnding('(?:frete|carga|viagem|freight|load|trip) (?:de|from)');

/** Words that join an origin to a destination. */
export const ROUTE_CONNECTORS = new Set(splitPhrases('pra, pro, a, ate, x, to, p'));

/** Indigenous prefixes and town suffixes, which no everyday word has. */
export const TOPONYM_PATTERN =
  /^(ita[^l]|ibi|igua|jagua|guara[^n]|arara.|pira[cjps]).{2}|.{3}(polis|landia|tuba|tinga|mirim|burgo)$/;

/** Name keys of towns that are far more often a state, a month or a set phrase, even after "em". */
export const RESERVED_NAME_KEYS = new Set(
  splitPhrases(`goias, matogrosso, riograndedosul, riograndedonorte, parana, tocantins, espiritosanto, amapa, marco, passagem, reserva, descanso, cristal,
    areia, pedra, prata, ouro, central, saude, uniao, caminhao, casa, lagoa, capim, campanha, barra, fartura, paraiso`),
);

/** Name keys of towns that are also everyday words, brands or roads: they need "em" or a state code. */
export const AMBIGUOUS_NAME_KEYS = new Set(
  splitPhrases(`serra, registro, extrema, contagem, balsas, barreiras, natal, americana, picos, mineiros, vitoria, franca,
    boaviagem, feliznatal, bomjesus, boahora, bomlugar, boaesperanca, bonito, socorro, planalto, ipiranga, bandeirantes,
    anchieta, castelo, fernao, presidentedutra, mercedes, cruzeiro, estrela, salto, feliz, alegre, modelo, carmo, lapa,
    coqueiro, cana, milagres, capela, portao, sobrado, chave, chaves, carreiro, vargem, tesouro, oleo, placas, caete`),
);

/** What truckers call some cities; read only after a location prefix. */
export const CITY_NICKNAMES = new Map(
  Object.entries({
    sp: 'São Paulo',
    sampa: 'São Paulo',
    rio: 'Rio de Janeiro',
    rj: 'Rio de Janeiro',
    bh: 'Belo Horizonte',
    bsb: 'Brasília',
    cwb: 'Curitiba',
    floripa: 'Florianópolis',
    riopreto: 'São José do Rio Preto',
    sjc: 'São José dos Campos',
    saobernardo: 'São Bernardo do Campo',
    prudente: 'Presidente Prudente',
    foz: 'Foz do Iguaçu',
    feira: 'Feira de Santana',
    lem: 'Luís Eduardo Magalhães',
    luiseduardo: 'Luís Eduardo Magalhães',
    lucas: 'Lucas do Rio Verde',
    valadares: 'Governador Valadares',
    mogi: 'Mogi das Cruzes',
  }),
);
