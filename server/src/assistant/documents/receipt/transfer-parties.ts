import type { Row } from '../layout/rows.ts';
import { cleanName, isName } from './party-names.ts';

/** The names on a bank's proof of payment; empty when unread. */
interface TransferParties {
  payer: string;
  payee: string;
}

const HEADING_PREFIX = String.raw`^(?:(?:dados|nome|conta) ?(?:d[aeo])? ?)?`;
const HEADINGS: Record<keyof TransferParties, RegExp> = {
  payer: new RegExp(
    `${HEADING_PREFIX}(?:quem ?(?:pagou|enviou|fez)|pagador|origem|remetente|debitada|(?:recebido )?de(?=:|$)|cliente(?=:))`,
  ),
  payee: new RegExp(
    `${HEADING_PREFIX}(?:quem ?(?:recebeu|vai receber)|recebedor|destinatario|destino|favorecido|beneficiario|creditada|(?:pago )?para(?=:|$))`,
  ),
};
/** A heading is followed by a "Nome" label at most, and then by the name. */
const MAX_CELLS_TO_NAME = 3;

function findParty(rows: Row[], heading: RegExp): string {
  const cells = rows.flatMap((row) => row.cells);
  for (const [index, cell] of cells.entries()) {
    const headingLength = heading.exec(cell.foldedText)?.[0].length;
    if (headingLength === undefined) continue;
    const followingTexts = cells.slice(index + 1, index + 1 + MAX_CELLS_TO_NAME).map(({ text }) => text);
    const name = [cell.text.slice(headingLength), ...followingTexts].map(cleanName).find(isName);
    if (name) return name;
  }
  return '';
}

export function findTransferParties(rows: Row[]): TransferParties {
  return { payer: findParty(rows, HEADINGS.payer), payee: findParty(rows, HEADINGS.payee) };
}
