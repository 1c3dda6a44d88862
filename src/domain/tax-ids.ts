import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

/** A CNPJ may contain letters since July 2026. */
const ALPHANUMERIC_CNPJ = { version: 2 } as const;
const CPF_OR_ITS_PREFIX = /^\d{0,11}$/;

export function normalizeTaxId(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Accepts a CNPJ or a CPF. */
export function isValidTaxId(text: string): boolean {
  const taxId = normalizeTaxId(text);
  return CPF_OR_ITS_PREFIX.test(taxId) ? isValidCpf(taxId) : isValidCnpj(taxId, ALPHANUMERIC_CNPJ);
}

/** Also formats an incomplete value, as it is typed. */
export function formatTaxId(text: string): string {
  const taxId = normalizeTaxId(text);
  return CPF_OR_ITS_PREFIX.test(taxId) ? formatCpf(taxId) : formatCnpj(taxId, ALPHANUMERIC_CNPJ);
}
