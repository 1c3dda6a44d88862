import { createAlternation } from './phrase-list.ts';

export type Cue =
  | 'unknownAmount'
  | 'correction'
  | 'question'
  | 'unrealized'
  | 'received'
  | 'credited'
  | 'paid'
  | 'total'
  | 'result'
  | 'contrast'
  | 'addition'
  | 'status'
  | 'sentenceEnd'
  | 'conjunction'
  | 'comma';

const VALUE = '<(?:amount|fallbackAmount|liters|literPrice|unitPrice|date|city)>';
const PAID =
  createAlternation(`paguei, pagamos, pago, paga, gastei, gastamos, gasto, despesa, comprei, compramos, cobrou,
  cobraram, me cobrou, me cobraram, custou, desembolsei, torrei, morri em, morreu, quitei, renovei, recarreguei,
  acertei com, adiantei, mandei, transferi, fiz um pix, paid, spent, bought, purchased, charged, charged me, cost, expense`);
const RECEIVED = createAlternation(`recebi, recebemos, recebido, recebimento, receita, ganhei, faturei, cobrei, rendeu,
  me pagou, me pagaram, pagaram, me passou, me passaram, me mandou, me mandaram, me adiantou, me adiantaram, adiantaram,
  me deram, depositou, depositaram, transferiu, transferiram, acertaram, liberaram, creditou, caiu na conta, caiu o pix,
  caiu um pix, entrou na conta, received, earned, got paid, was paid, been paid, paid me, sent me, deposited, income,
  revenue, collected, invoiced`);
const PAYER = createAlternation(
  'cliente, transportadora, empresa, embarcador, agencia, firma, patrao, client, customer, shipper, broker, company, they',
);
const PAYER_VERB = '(?:pagou|acertou|mandou|passou|adiantou|liberou|fez o pix|fez um pix|paid|sent|transferred)';
const INTENT = createAlternation(`vou, vamos, vai, vao, preciso, precisa, precisando, tenho que, tem que, devo, quero,
  pretendo, ia, posso, falta, pensando em, indo, era pra`);
const DICTATION_VERB = '(?:anotar|lancar|registrar|marcar|adicionar|falar|dizer|contar|informar|log|add|record|tell)';
const NEGATABLE = String.raw`(?:${PAID}|${RECEIVED}|pagou|caiu|entrou|<\S+:\S*(?:ei|ci|mi)(?:_\S+)?>)`;

/** Applied in order; a word belongs to the first cue that matches it. */
export const CUE_RULES: [cue: Cue, patterns: string[]][] = [
  [
    'unknownAmount',
    [
      '(?:nao (?:me )?(?:lembro|sei|anotei|vi)|esqueci)(?: (?:o|do|de|direito|mais|ainda))* (?:valor|preco|quanto)(?: (?:foi|deu|ficou|paguei))?',
      '(?:dont (?:remember|know)|cant remember|forgot|not sure)(?: the)? (?:amount|price|total|how much)',
    ],
  ],
  [
    'correction',
    [
      createAlternation(`quer dizer, quis dizer, digo, alias, na verdade, ou melhor, minto, mentira, errei, corrigindo,
        corrige, correcao, desculpa, perdao, ops, pera, perai, pera ai, i mean, i meant, actually, sorry, no wait,
        make that, correction, oops`),
      `(?<=${VALUE}(?: \\S+){0,4} )nao(?=(?: (?:[,.]|foi|foram|era|e|deu|nao|em))* ${VALUE})`,
      `(?<=${VALUE}(?: [,.])? )no(?=(?: (?:[,.]|it|was))* <(?:amount|liters)>)`,
    ],
  ],
  [
    'question',
    [
      '(?<!(?:sei|lembro|olha|ve) )(?:quanto|quantos|quantas|qual|quais|cade|sera|how (?:much|many|do|can)|whats?)',
      'como (?:que |eu |e que )*(?:faco|lanco|ta|esta|funciona)|vale a pena|compensa|(?:me )?mostra|show me|did i|should i|is it',
      '(?:apaga|apague|apagar|exclui|excluir|cancelar|deleta|delete|remove|undo)',
    ],
  ],
  [
    'unrealized',
    [
      `(?:nao|nem|nunca)(?: (?:me|foi))? ${NEGATABLE}`,
      `${INTENT}(?: (?:ter que|ter de|de|me|ainda))? (?!${DICTATION_VERB} )(?:[a-z]+[aei]r|ser|dar|por)`,
      String.raw`${INTENT}(?: (?:ter que|de))?(?= <\S+:[a-z]+[aei]r>)`,
      `(?:will|ill|going to|gonna|need to|have to|plan to|planning to|want to|should|might|would)(?! ${DICTATION_VERB} )`,
      `(?:didnt|havent|hasnt|wont|not|never)(?: (?:been|yet|get))?(?: ${PAID}| ${RECEIVED})?`,
      createAlternation(`amanha, semana que vem, mes que vem, orcamento, orcaram, cotacao, proposta, oferta, ofereceram,
        ofereceu, oferecendo, pagando, pedindo, cobrando, querem, se eu, me lembra, lembrete, a receber, pra receber,
        me deve, preciso de, de graca, gratis, subiu, aumentou, baixou, custa, tomorrow, next week, next month, quote,
        offered, offering, offer, if i, remind me, owes me, costs, went up`),
      String.raw`(?:pediu|pediram|queria|queriam|orcou|quoted|asked)(?= <amount>(?: \S+){0,3} (?:nao|didnt) (?:fiz|quis|aceitei|paguei|pay|do))`,
      '(?:ta|esta|tao|vale|worth|is|are)(?: (?:a|por|custando|saindo|uns|caro|barato|at|now|<date>))*(?= <(?:amount|literPrice|unitPrice)>)',
    ],
  ],
  [
    'paid',
    [
      String.raw`(?:recebi|ganhei|levei|tomei|received|got)(?= (?:uma |a )?<\S+:(?:multa|fine|speeding_ticket|ticket)>)`,
    ],
  ],
  ['received', [RECEIVED, `(?<=${PAYER} (?:(?:ja|me|just|finally|<date>) )?)${PAYER_VERB}`, `pix d[oa] ${PAYER}`]],
  [
    'credited',
    ['caiu|pagou|tirei|cairam|entrou|entraram|pingou|came in|got(?= <amount> (?:for|from))|made(?= <amount>)'],
  ],
  ['paid', [PAID, '(?:dei|deixei|botei|coloquei|pus|meti|put|gave)(?=(?: (?:mais|uns|in))? <(?:amount|liters)>)']],
  [
    'total',
    [
      '(?:no |in |valor )?total|totalizando|totalizou|ao todo|somando|somou|somaram|(?:deu|ficou|foi) tudo|tudo (?:deu|ficou|por)|altogether|=',
    ],
  ],
  ['result', ['deu|ficou|saiu|foi|foram|fechou|came to|came out|was']],
  [
    'contrast',
    [
      'mas|porem|so que|(?:com|with)(?: o| the| a)? (?:desconto|discount)|fez por|deixou por|fechei|acabou|chorei|dividi|rachei|but',
    ],
  ],
  [
    'addition',
    [
      'mais(?! ou menos)|\\+|outr[oa]|depois(?! d[aeo] )|tambem|dai|plus|also|another|then',
      '(?<=e )uma?(?= de <amount>)',
      String.raw`(?<=<amount> (?:\S+ ){0,3})(?:(?:a|na|o|no|the) )?(?:volta|segundo|terceiro|second|third)(?= (?:\S+ )?<amount>)`,
    ],
  ],
  [
    'status',
    [
      createAlternation(`tou, estou, estamos, cheguei, chego, chegando, saindo, carreguei, carregando, carregado, rodei,
        parado, fila, transito, velocidade, tenho, tem, meta, media, teste, testando, test, im, arrived, arriving, stuck, driving, loaded, traffic`),
      'to(?= (?:em|na|no|aqui|com|a) )',
    ],
  ],
  ['sentenceEnd', ['[.;!]']],
  ['conjunction', ['e|and|ai']],
  ['comma', [',']],
];
