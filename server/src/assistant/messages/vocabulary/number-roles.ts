import { createAlternation, splitPhrases } from './phrase-list.ts';

/**
 * - `amount`: money paid or received.
 * - `fallbackAmount`: money only when the entry states no other ("quarto 120", "era 650").
 * - `partialAmount`: one payment method's share of an amount.
 * - `tendered`, `change`: cash handed over and handed back.
 * - `label`: a number that no field of an entry uses.
 */
export type NumberRole =
  | 'amount'
  | 'fallbackAmount'
  | 'partialAmount'
  | 'tendered'
  | 'change'
  | 'unitPrice'
  | 'literPrice'
  | 'liters'
  | 'quantity'
  | 'percentage'
  | 'odometer'
  | 'label';

interface RoleRule {
  role: NumberRole;
  patterns: string[];
  /** The rule applies only to values from `min` to `max`. */
  min?: number;
  max?: number;
}

const COUNTED_UNITS = `eixos, eixo, toneladas, tonelada, ton, tons, t, tonnes, noites, noite, dias, horas, hora, h, hs,
  hrs, sacas, sacos, unidades, un, pecas, pessoas, vezes, parcelas, galoes, baldes, entregas, viagens, axles, axle,
  nights, days, hours, units, people`;
const MEASURE_UNITS = `kg, quilos, kilos, g, gramas, ml, metros, m, cm, mm, minutos, min, meses, anos, semanas, cv, hp,
  v, volts, amperes, amp, libras, psi, graus, polegadas, paletes, pallets, caixas, cabecas, bois, pontos, marchas,
  gigas, gb, estrelas, miles, minutes, months, years, weeks, st, nd, rd, th`;

export const UNIT_WORDS = new Set(['litros', 'km', ...splitPhrases(`${COUNTED_UNITS}, ${MEASURE_UNITS}`)]);

const ARLA = String.raw`<fuel:(?:arla|adblue|def)\S*>`;
const BY_METHOD = '(?:(?:no|em|de|in|on|by) )?(?:pix|cartao|dinheiro|debito|credito|cheque|cash|card)';
const PER = '(?:o|a|no|na|por|p|p /|pelo|cada|per|an|the|/)';
const PRICED_UNIT = String.raw`(?:tonelada|ton|t|tonne|noite|night|dia|day|hora|hour|eixo|axle|saca|unidade|cabeca|<\S+:(?:diaria|peca)>)`;
const COPULA = createAlternation(`a, de, do, e, em, por, ta, tava, estava, esta, saiu, saiu a, saiu por, foi, custou,
  custando, deu, marcando, marcava, marcou, com, atual, ta em, ta com, tava em, is, was, at, for, cost, reading, reads`);
const LINK = `(?: ${COPULA}){0,2}`;
const ODOMETER = createAlternation('hodometro, odometro, quilometragem, kilometragem, painel, odometer, odo, mileage');
const KNOWN_HIGHWAY =
  '(?:20|40|50|60|70|101|116|135|153|158|163|230|232|242|251|262|267|277|282|290|316|324|364|365|369|376|381|386|470)';
const STATE_HIGHWAY = '(?:sp|mg|pr|sc|rs|go|mt|ms|ba|pe|rj|es|to|ce|ma|pi)';
const TRUCK_MODEL =
  createAlternation(`fh, fm, vm, nh, r, g, p, s, xf, mb, vw, axor, atego, actros, constellation, meteor,
  stralis, scania, volvo, mercedes, iveco, daf, cargo`);
const TRUCK_MODEL_NUMBER = '(?:113|608|710|1113|1313|1513|1618|1620|1634|1935|1938|2544)';
const NUMBERED_ITEM_LABEL =
  createAlternation(`nota, nota fiscal, nf, nfe, cte, cupom, pedido, ordem, os, mesa, box, doca,
  cabine, guiche, apto, lote, invoice, receipt, pump, dock, order, saida, final, exit`);
const CHEAP_ITEM = String.raw`<\S+:(?:cafe|cafezinho|pingado|agua|pao|salgado|banho|coffee|water|shower)\S*>`;
const IDENTIFIER = createAlternation(`numero, nr, senha, telefone, fone, zap, cpf, cnpj, cep, codigo, aro, ano,
  modelo, frota, rota, euro, number, route, highway`);

/** Applied in order; a number takes the role of the first rule that matches it. */
export const ROLE_RULES: RoleRule[] = [
  {
    role: 'tendered',
    patterns: [
      '(?:com|dei)(?: uma)? nota de {money}',
      '(?<=with a ){money} (?:note|bill)',
      String.raw`(?<=(?:dei|com|gave|with) ){money}(?= (?:\S+ ){0,5}(?:troco|voltou|change) )`,
    ],
  },
  {
    role: 'change',
    patterns: ['(?:voltou )?{money} (?:de troco|in change)', '(?:troco|voltou)(?: (?:de|foi))? {money}'],
  },
  { role: 'label', patterns: ['{number} km (?:/|por|per) (?:litros?|h|hora|hour)', '{number} (?:por hora|kmh|kml)'] },
  {
    role: 'label',
    patterns: [
      // Highways: "BR 116", "na SP 330", "na 381".
      'br {integer}',
      String.raw`(?<=(?:na|da|pela|rodovia|on|the) )${STATE_HIGHWAY} \d{1,3}`,
      String.raw`(?<=(?:rodovia|na|pela) )\d{3}(?! litros)`,
      `(?<=(?:na|da|pela|on the) )${KNOWN_HIGHWAY}(?= (?:\\S+ ){0,6}(?:{money}|km))`,
      String.raw`(?<={money} (?:\S+ ){0,4}(?:na|da|pela|on the) )(?=\d{3} )${KNOWN_HIGHWAY}`,
      // Instalments: "dividido em 4", "2400 em 4 parcelas de 600".
      String.raw`(?:dividid[oa]|dividi|parcelad[oa]|parcelei) em \d\d?(?! (?:x|vezes))`,
      String.raw`(?<={money} (?:\S+ ){0,4}(?:em|in) )\d\d? <other:(?:parcelas|installments)> (?:de|of) {money}`,
      // Fuel economy: "média deu 2,4".
      String.raw`(?:media|consumo|fazendo|average)${LINK} [1-5]\.\d+`,
      // Axles count only beside a price per axle.
      String.raw`(?<!(?:eixo|axle) (?:\S+ ){0,4})\d\d? (?:eixos?|axles?)(?! (?:a |at |x |(?:\S+ ){0,5}\S*(?:eixo|axle|cada|each)))`,
      // Identifiers: "placa ABC 1234", "aro 22", "IPVA 2026", "parcela 3 de 48".
      String.raw`(?:placa|plate) [a-z]{3} \d{1,4}`,
      `${IDENTIFIER} {number}`,
      String.raw`(?<=<\S+:(?:ipva|licenciamento|crlv|dpvat)> (?:de )?)20[1-3]\d`,
      String.raw`(?<=<\S+:(?:parcela|prestacao|installment)> )\d{1,2}(?: de \d{1,2})?(?= (?:\S+ ){0,4}{money})`,
    ],
  },
  {
    role: 'label',
    patterns: [
      // Money that did not move: a discount, a debt, a rejected amount.
      '(?:desconto|discount) (?:de|of) {money}',
      '(?<!(?:com|with) (?:o |the |a )?)(?:desconto|discount) {money}',
      '{money} (?:de desconto|off|discount)',
      '(?:falta|faltam|faltando|faltou|resta|restam|sobrou|sobraram|devendo|owes?)(?: (?:so|ainda|uns|receber|pagar|me))* {money}',
      '{money} (?:left|remaining|a receber|pra receber)',
      '(?:not|e nao|em vez de|ao inves de|instead of) {money}',
    ],
  },
  // A service is named after its mileage: "revisão de 60 mil 2.870".
  {
    role: 'label',
    patterns: [String.raw`(?<=<maintenance:revisao> (?:de|dos) )\d{2,3}000(?= (?:{word} |, ){0,2}{money})`],
  },
  { role: 'odometer', patterns: [`${ODOMETER}${LINK}(?: km)? {number}(?: km(?! {number}))?`] },
  // A distance is a label and a reading is the odometer: "rodei 600 km", "km 230", but "km 487320".
  { role: 'label', patterns: ['(?<=(?:dos|rodei|andei|rodados|cada|drove|every) (?:uns )?){number} km'] },
  { role: 'odometer', patterns: ['{number} (?:de )?km', `{number} (?:no|de|on the) ${ODOMETER}`], min: 20_000 },
  { role: 'label', patterns: ['(?<=(?:de|of|com) ){number} km', String.raw`{number} km(?= \d+\.\d)`] },
  { role: 'odometer', patterns: [`km${LINK} {integer}`], min: 2_000 },
  { role: 'label', patterns: ['km {number}(?! (?:litros|de {subject}))'] },
  { role: 'label', patterns: ['{number} km', `{number} ${createAlternation(MEASURE_UNITS)}`] },
  { role: 'percentage', patterns: ['{number} (?:%|por cento|por 100|porcento|percent)'] },
  { role: 'literPrice', patterns: [`{money} ${PER} litros?`, `(?<!{number} )litro${LINK} {money}`] },
  {
    role: 'quantity',
    patterns: [`{number} litros?(?= (?:de |of )?${ARLA})`, `(?<=${ARLA} (?:, )?){number} litros?(?! (?:de|of) <fuel)`],
  },
  { role: 'liters', patterns: ['{number} litros?', '(?<!{money} )litros {number}'] },
  {
    role: 'liters',
    // Litres with no unit: "diesel 200 a 6,15".
    patterns: [String.raw`(?<=<fuel:\S+> (?:\S+ )?){number}(?= (?:x|a|at) \$?\d\.\d+ )`, '{number}(?= x <literPrice>)'],
    max: 999,
  },
  {
    role: 'fallbackAmount',
    patterns: [
      String.raw`(?<=(?:${TRUCK_MODEL}|${NUMBERED_ITEM_LABEL}|<\S+:(?:quarto|room|praca|bomba|posto)>) ){integer}`,
      `(?<=(?:o|no|do|meu) )${TRUCK_MODEL_NUMBER}`,
    ],
  },
  // "Pedágio 31,20 duas vezes", "marmita 25 x 2". With a larger price, "x 2" counts instalments.
  {
    role: 'unitPrice',
    patterns: [
      String.raw`(?<=<toll:\S+> (?:de )?){money}(?= \d vezes )`,
      String.raw`(?:\$\S+|\d+\.\d+|\d\d+)(?= x [2-9] )`,
    ],
    max: 300,
  },
  { role: 'quantity', patterns: ['(?<=(?:<unitPrice>|{money}) x )[2-9]', '[1-9](?= de {money})'] },
  // The 4 of "café 4 almoço 30" is a price; the 2 of "café 2 coxinhas 15" is a count.
  { role: 'amount', patterns: [String.raw`(?<=${CHEAP_ITEM} )\d\d?(?= {subject})(?! <food:\S+s(?:_\S+)?>)`] },
  {
    role: 'quantity',
    patterns: [String.raw`\d{1,3}(?= x (?!<liters>))`, `{number} ${createAlternation(COUNTED_UNITS)}`],
    max: 100,
  },
  // "Os dois", "as 4".
  { role: 'label', patterns: ['(?<=(?:os|as|nos|nas|dos|das|pelos|pelas|the|all|both) ){integer}'], max: 12 },
  {
    role: 'quantity',
    patterns: [
      String.raw`\d\d?(?= (?:<\S+s(?:_\S+)?>|(?!mais|depois|apos|menos|atras)[a-z]{3,}s) )`,
      // After a subject, the 10 of "banho 10 pernoite 50" is that subject's price.
      String.raw`(?<!{subject} )\d\d?(?= {subject} (?:\S+ ){0,3}{money})`,
      '[1-4](?= {subject})',
      '[1-9](?= (?:por|for) {money})',
      '(?<=pra )[2-9](?= {money})',
      '(?<=(?:^|comprei|peguei|bought) )[1-9](?= (?!(?:de|do|da|no|na|em|pro|pra|e|on|for|and) ){word})',
    ],
    max: 12,
  },
  {
    role: 'quantity',
    patterns: [String.raw`\d\d?(?= <\S+s> (?:\S+ ){0,2}(?:a|de|at|por|deu|total) {money})`],
    max: 40,
  },
  {
    role: 'literPrice',
    patterns: [
      // A few reais beside fuel are its price per litre, unless another subject claims them.
      String.raw`(?<=(?:<fuel:\S+>|<liters>)(?: (?:{word}|[,.]|<city>|<date>)){0,6}(?: {money}(?: (?:[,.]|<city>|<date>|paguei|${COPULA})){0,3})? )(?<!e )\$?\d\d?(?:\.\d+)?(?! (?:(?:de|no|na|on|for) )?<(?!fuel)\S+:)`,
      String.raw`(?<=(?:<fuel:\S+>|<liters>)(?: \S+){0,4} (?:a|at|x|ta|tava|preco) ){money}`,
      String.raw`(?<=(?:a|at) ){money}(?= (?:\S+ ){0,4}<liters>)`,
      '{money}(?= x <liters>)',
    ],
    min: 2.5,
    max: 12,
  },
  {
    role: 'unitPrice',
    patterns: [
      `{money} (?:(?:pra |por |em )?cada(?: uma?)?|each|apiece|a piece|${PER} ${PRICED_UNIT})`,
      `cada(?: (?:uma?|{subject}))?${LINK} {money}`,
      String.raw`(?<=<quantity>(?: (?:{subject}|{word}|<code>|<label>)){0,4} (?:a|de|at|of|x) )(?<!uma? de ){money}(?! (?:os|as|tudo|no total|total))`,
    ],
  },
  {
    role: 'fallbackAmount',
    patterns: [
      // A price that a later amount replaces: "era 650", "de 650 por 630", "frete de 10 mil, recebi 7".
      '(?<=(?:era|seria|quase|almost|custava|pediu|pediram|queria|queriam|orcou|tava|quoted|asked|wanted|was) (?:me |for |de )?){money}(?= (?:\\S+ ){0,8}(?:{money}))(?! (?:\\S+ ){0,3}{subject})',
      '(?<=de ){money}(?= por {money})',
      String.raw`(?<=<freight:(?:frete|freight)\S*> (?:(?:e|era|foi|total|fechado|is|was) )?(?:de|of|era|e|is) ){money}`,
      // Tyre widths.
      String.raw`(?<=<maintenance:(?:pneus?|tires?|tyres?)> )(?:215|235|275|295|385|1000|1100)(?= (?:\S+ ){0,4}{money})`,
    ],
  },
  {
    role: 'partialAmount',
    patterns: [
      // "300 no pix e 200 no dinheiro".
      `{money}(?= ${BY_METHOD} (?:(?:e|,|mais|and) )?{money} ${BY_METHOD} )`,
      `(?<={money} ${BY_METHOD} (?:(?:e|,|mais|and) )?){money}(?= ${BY_METHOD} )`,
    ],
  },
  { role: 'amount', patterns: ['{money}'] },
];
