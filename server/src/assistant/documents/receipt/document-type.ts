import { containsPhrase, joinRows, type Row } from '../layout/rows.ts';

/** `consumer` is an NFC-e, SAT or ECF receipt; `transfer` is a bank's proof of a Pix, TED or bill payment. */
export type DocumentType =
  'consumer' | 'danfe' | 'dacte' | 'nfse' | 'transfer' | 'boleto' | 'toll' | 'card-slip' | 'recibo' | 'unknown';

const CONSUMER_TITLES = ['nfc-e', 'consumidor eletronica', 'para consumidor final', 'cupom fiscal', 'extrato no sat'];

/** Documents cite each other, so the topmost title decides. `null` marks a document that records no payment. */
const TITLES: [DocumentType | null, string[]][] = [
  [null, ['damdfe', 'manifesto eletronico de documentos', 'carta de correcao eletronica', 'extrato de conta corrente']],
  ['dacte', ['dacte', 'documento auxiliar do conhecimento', 'conhecimento de transporte eletronico']],
  ['consumer', CONSUMER_TITLES],
  ['nfse', ['danfse', 'nfs-e', 'nota fiscal de servico', 'nota fiscal eletronica de servico']],
  ['danfe', ['danfe', 'identificacao e assinatura do recebedor']],
  ['boleto', ['ficha de compensacao', 'recibo do pagador', 'recibo do sacado', 'local de pagamento']],
  ['transfer', ['comprovante de pix', 'comprovante pix', 'comprovante de transferencia', 'comprovante de envio']],
  ['transfer', ['comprovante de deposito', 'pix enviado', 'pix recebido', 'pix realizado', 'transferencia recebida']],
  ['toll', ['documento fiscal equivalente', 'recibo de pedagio', 'praca de pedagio']],
];

/** Weaker signs, tried in this order when no title was read. */
const HINTS: [DocumentType, RegExp][] = [
  ['danfe', /natureza ?da ?opera|total ?da ?nota/],
  ['nfse', /prestador ?d[eo] ?servi|tomador ?d[eo] ?servi/],
  ['consumer', /\becf\b|\bc[o0]{2} ?:|total ?de ?itens|chave ?de ?acesso|\bsat\b/],
  ['recibo', /\brecebi\b|recebemos ?de|import.ncia ?de|quantia ?de/],
  ['toll', /pedagio|concessionaria[^]*\b(praca|pista|eixos?)\b/],
  ['card-slip', /via ?-? ?(do ?)?(cliente|estab|loj)|\b(cielo|getnet|sitef|sumup)\b|(credito|debito) ?a ?vista/],
  ['transfer', /comprovante ?d[eo] ?(pagamento|transa|recebi)|id ?da ?transa|comprovante[^]*\b(pix|ted)\b/],
  ['boleto', /nosso ?numero|linha ?digitavel|\bboleto\b[^]*vencimento/],
  ['transfer', /chave ?pix|quem ?(pagou|recebeu)/],
  ['recibo', /\brecibo\b/],
];

function findTitleType(rows: Row[]): DocumentType | null | undefined {
  for (const row of rows) {
    const title = TITLES.find(([, phrases]) => containsPhrase(row, phrases));
    if (title) return title[0];
  }
  return undefined;
}

/** Returns null for a document that prints amounts and is no entry, such as a cargo manifest. */
export function classifyDocument(rows: Row[]): DocumentType | null {
  const titleType = findTitleType(rows);
  // An NFC-e's full title starts with "DANFE".
  if (titleType === 'danfe' && rows.some((row) => containsPhrase(row, CONSUMER_TITLES))) return 'consumer';
  if (titleType !== undefined) return titleType;
  const text = joinRows(rows);
  return HINTS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'unknown';
}
