import type { DocumentType } from './document-type.ts';

/** Groups of labels of the amount, most authoritative first. Labels within a group are equivalent. */
type LabelRanking = string[][];

const PAYABLE = ['a pagar', 'valor a pagar', 'total a pagar', 'valor liquido', 'total liquido', 'total geral'];
const NAMED_TOTAL = ['total da nota', 'total da nota fiscal', 'total da nf-e', 'total da nf', 'valor da nota'];
const SALE_TOTAL = ['total da venda', 'total da compra', 'total do pedido', 'total da conta', 'total do cupom'];
const PAID = ['valor pago', 'total pago', 'valor recebido', 'valor do pagamento', 'valor cobrado', 'total cobrado'];
const TOTAL = ['total', 'valor total'];
const GENERIC_RANKING = [PAYABLE, [...NAMED_TOTAL, ...SALE_TOTAL], TOTAL, PAID, ['valor', 'valor da compra']];

export const AMOUNT_LABELS: Record<DocumentType, LabelRanking> = {
  consumer: [PAYABLE, [...NAMED_TOTAL, ...SALE_TOTAL, ...TOTAL]],
  danfe: [NAMED_TOTAL, ['valor a pagar'], ['valor total'], ['total']],
  dacte: [
    ['a receber'],
    ['total do servico', 'total da prestacao', 'total da prestacao do servico', 'valor da prestacao', 'total do frete'],
  ],
  nfse: [
    ['valor liquido', 'valor liquido da nfs-e', 'valor liquido da nota', 'valor liquido da nota fiscal'],
    [...NAMED_TOTAL, 'total da nfs-e', 'total do servico', 'total dos servicos'],
    ['valor do servico', 'valor dos servicos'],
    ...GENERIC_RANKING,
  ],
  transfer: [
    [...PAID, 'valor do pix', 'valor da transferencia', 'valor transferido', 'valor enviado', 'valor da transacao'],
    ['valor arrecadado', 'valor debitado', 'valor creditado', 'valor do deposito', 'valor da operacao'],
    ['valor', 'valor final'],
    TOTAL,
    ['valor do documento', 'valor original'],
  ],
  boleto: [
    ['valor cobrado', 'valor pago'],
    ['valor do documento', 'valor documento', 'valor do boleto', 'valor do titulo'],
    PAYABLE,
    [...TOTAL, 'valor'],
  ],
  toll: [['tarifa', 'valor da tarifa', 'valor do pedagio', ...PAYABLE, ...TOTAL], PAID, ['valor']],
  'card-slip': GENERIC_RANKING,
  recibo: [['importancia de', 'quantia de', 'valor de', ...PAYABLE], ...GENERIC_RANKING.slice(1)],
  unknown: GENERIC_RANKING,
};

/** Before a label in its cell, these make it another figure's label, as in "SUBTOTAL" and "QTD. TOTAL". */
export const OTHER_FIGURE_PATTERN =
  /s[uv]b|q[ti]de?|quant|trib|impost|desc|acresc|troco|icms|iss|base|aprox|unit|peso|econom|saldo|limite|juros|multa|taxa|frete|carga|parcela|ponto/;

/** In the header of an item table, these labels name a column instead of the amount. */
export const ITEM_COLUMN_NAMES = ['valor', 'total', 'valor total', 'valor liquido'];
export const ITEM_HEADER_PATTERN = /descri|\bq[ti]de?\b|quant|unit|\bcod|\bncm|\bcfop/;

/** Rows whose amount is never the one paid. */
export const SIDE_AMOUNT_PATTERN =
  /saldo|disponivel|parcelas? de|\dx de|tarifa|taxa|limite|trib|impost|troco|juros|multa|desconto|ibpt|icms|federal/;

export const SUBTOTAL_LABELS = [
  'subtotal',
  'total bruto',
  'valor total itens',
  'total dos produtos',
  'total em produto',
  'valor dos produtos',
];
export const DISCOUNT_LABELS = ['desconto'];
export const SURCHARGE_LABELS = ['acrescimo', 'taxa de servico', 'taxa de entrega', 'gorjeta', 'outras despesas'];
export const CHANGE_LABELS = ['troco'];
export const CASH_LABELS = ['dinheiro'];
export const PAYMENT_LABELS = [
  ...CASH_LABELS,
  'cartao',
  'credito',
  'debito',
  'prazo',
  'instantaneo',
  'carteira',
  'convenio',
];
/** Words too short for a loose match. */
export const SHORT_PAYMENT_PATTERN = /\b([it]ef|(pix|visa|master|elo|vale|cheque)\b)/;
/** The sum of the payments, on receipts that print it instead of or beside each payment. */
export const PAYMENT_SUM_LABELS = ['valor pago', 'total pago', 'valor recebido', 'total recebido', 'soma'];
