import { LIMITS } from '../../../limits.ts';
import { foldText } from '../../../text/fold-text.ts';
import { findLabels, getValueTexts } from '../layout/labels.ts';
import type { Row } from '../layout/rows.ts';

/** Words of titles, field labels and addresses. */
const BOILERPLATE_PATTERN = new RegExp(
  [
    'danf|dacte|docu[mn]ento|auxiliar|nota ?fiscal|cupom|eletronic|nf[cs]?-e|comprovante|recibo|consumidor|extrato',
    'cnpj|cpf|inscri|chave|codigo|descri|emissao|emitente|endereco|municipio|\\bserie|\\bmodal|agencia|vencimento|institui',
    'via ?(do )?(cliente|estab)|credito|debito|total|valor|numero|telefone|e-mail|www|prefeitura|protocolo|^rodoviario$|^item|bem.?vindo|assinatura',
    String.raw`^(rua|a[uv]|a[uv]enida|rod|rodo[uv]ia|estrada|r|jd|data|nome|dados|conta|tipo|end|bairro|fone|cep)\b`,
    '^(cielo|rede|stone|getnet|pagbank|visa|elo|[mh]aster ?ca.d)$|://|benefici|cedente|pagador|sacado|simples nacional',
  ].join('|'),
);
const PARTICLES = new Set(['de', 'da', 'do', 'das', 'dos', 'e']);
/** Words that many account names share, and so identify nobody. */
const GENERIC_WORDS = new Set([
  ...PARTICLES,
  'ltda',
  'me',
  'mei',
  'eireli',
  'transporte',
  'transportes',
  'transportadora',
]);

/** Removes the field label before a name and the tax id around it. */
export function cleanName(text: string): string {
  return text
    .replace(/^(nome|raz[aã]o social)\s*:?/i, '')
    .replace(/(CNP ?J|CPF)?[\s:]*[\d*][\d*./ -]{9,}/gi, ' ')
    .replace(/^[^\p{Letter}\d]+|[\s,:(-]+$/gu, '')
    .slice(0, LIMITS.maxNameLength);
}

export function isName(text: string): boolean {
  const letterCount = text.match(/\p{Letter}/gu)?.length ?? 0;
  const hasWord = /\p{Letter}{4}/u.test(text);
  return hasWord && letterCount > text.length * 0.6 && !BOILERPLATE_PATTERN.test(foldText(text));
}

export function findLabelledName(rows: Row[], phrases: string[]): string {
  const texts = findLabels(rows, phrases)
    .filter(({ prefix }) => !/[a-z]{3}/.test(prefix.replace(/nome|dados/, '')))
    .flatMap((label) => getValueTexts(rows, label));
  return texts.map(cleanName).find(isName) ?? '';
}

/** Converts an all-capitals name to title case; any other name is kept as printed. */
export function formatName(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.toLowerCase().replace(/[\p{Letter}\d]+/gu, (word, index: number) => {
    if (!/[aeiou]/.test(foldText(word))) return word.toUpperCase();
    return index > 0 && PARTICLES.has(word) ? word : word[0]!.toUpperCase() + word.slice(1);
  });
}

/** Banks print full names and OCR drops spaces, so the first and last distinctive words of `accountName` must occur. */
export function mentionsAccount(text: string, accountName: string): boolean {
  const allWords: string[] = foldText(accountName).match(/[a-z]+/g) ?? [];
  const words = allWords.filter((word) => word.length > 1 && !GENERIC_WORDS.has(word));
  if (words.length === 0) return false;
  const pattern = words.length === 1 ? String.raw`\b${words[0]}\b` : `${words[0]}.*${words.at(-1)}`;
  return new RegExp(pattern).test(foldText(text));
}
