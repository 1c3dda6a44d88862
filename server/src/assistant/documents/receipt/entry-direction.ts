import type { ExtractedEntry } from '../../extracted-entry.ts';
import { joinRows, type Row } from '../layout/rows.ts';
import type { DocumentType } from './document-type.ts';
import { extractIssuerName } from './issuer-name.ts';
import { cleanName, isName, mentionsAccount } from './party-names.ts';
import { findTransferParties } from './transfer-parties.ts';

/** Which way the money went, and the name to note. */
interface Direction {
  kind: ExtractedEntry['kind'];
  partyName: string;
}

const RECEIVED_PATTERN = /(pix|transferencia|ted|deposito) ?recebid|voce ?recebeu|comprovante ?de ?recebimento/;
const RECIBO_PAYER_PATTERN = /receb(?:i|emos)\s*(?:\(emos\))?\s*d[aeo](?:\(a\))?\s*(?:sr\S*)?[\s:]*([^\n,]*)/i;
const ADVANCE_PATTERN = /adiant|\badto\b/;
/** "Saldo" is also the bank's word for the account balance, which is followed by a qualifier or by its amount. */
const BALANCE_PATTERN = /\bsaldo\b(?![\s:]*(disponivel|atual|anterior|em conta|d[ae] conta|apos|r[$s]|[\d.]+,\d\d))/;

/** A shipper forwards its own "Pix enviado" proof to the driver, so the names outrank the title. */
function getTransferDirection(rows: Row[], accountName: string): Direction {
  const { payer, payee } = findTransferParties(rows);
  const [isPayer, isPayee] = [mentionsAccount(payer, accountName), mentionsAccount(payee, accountName)];
  const isReceived = isPayer === isPayee ? RECEIVED_PATTERN.test(joinRows(rows)) : isPayee;
  return isReceived ? { kind: 'revenue', partyName: payer } : { kind: 'expense', partyName: payee };
}

/** A recibo reads "Recebi de <payer>" and is signed by the payee. */
function getReciboDirection(rows: Row[], accountName: string): Direction {
  const lines = rows.map((row) => row.cells.map((cell) => cell.text).join(' '));
  const payerIndex = lines.findIndex((line) => RECIBO_PAYER_PATTERN.test(line));
  const payer = RECIBO_PAYER_PATTERN.exec(lines[payerIndex] ?? '')?.[1] ?? '';
  const otherLines = lines.filter((_, index) => index !== payerIndex);
  if (payer && !mentionsAccount(payer, accountName) && otherLines.some((line) => mentionsAccount(line, accountName))) {
    return { kind: 'revenue', partyName: cleanName(payer) };
  }
  const signature = otherLines
    .filter((line) => /cpf|cnpj|^emitente|^nome/i.test(line))
    .map((line) => cleanName(line.replace(/^emitente/i, '')));
  return { kind: 'expense', partyName: signature.findLast(isName) ?? '' };
}

export function extractDirection(rows: Row[], type: DocumentType, accountName: string): Direction {
  if (type === 'transfer') return getTransferDirection(rows, accountName);
  if (type === 'recibo') return getReciboDirection(rows, accountName);
  const partyName = extractIssuerName(rows, type);
  // A shop may share a surname with the account, so only documents that a carrier issues can be its own.
  const isOwnInvoice =
    (type === 'nfse' || type === 'boleto') && accountName.includes(' ') && mentionsAccount(partyName, accountName);
  return { kind: type === 'dacte' || isOwnInvoice ? 'revenue' : 'expense', partyName };
}

export function extractPaymentType(rows: Row[]): ExtractedEntry['paymentType'] {
  const text = joinRows(rows);
  if (ADVANCE_PATTERN.test(text)) return 'advance';
  return BALANCE_PATTERN.test(text) ? 'balance' : undefined;
}
