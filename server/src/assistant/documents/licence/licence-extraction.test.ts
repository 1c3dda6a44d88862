import { describe, expect, it } from 'vitest';
import { createTextPage } from '../../../../test/support/test-documents.ts';
import { extractLicence } from './licence-extraction.ts';

const EXPECTED_FIELDS = {
  name: 'Carlos Exemplo da Silva',
  licenceNumber: '47182936509',
  licenceCategory: 'AE',
  licenceExpiry: '2035-05-15',
};

const OLD_LAYOUT = `
  CARTEIRA NACIONAL DE HABILITAÇÃO
  NOME
  CARLOS EXEMPLO DA SILVA
                 CPF               DATA NASCIMENTO
                 12345678909       22/07/1984
                 FILIAÇÃO
                 PEDRO EXEMPLO DA SILVA E SOUZA
                 PERMISSÃO   ACC   CAT. HAB.
                                   AE
  Nº REGISTRO    VALIDADE          1ª HABILITAÇÃO
  47182936509    15/05/2035        14/03/2004`;

const NEW_LAYOUT = `
  CARTEIRA NACIONAL DE HABILITAÇÃO
  2 e 1 NOME E SOBRENOME             1ª HABILITAÇÃO
  CARLOS EXEMPLO DA SILVA            14/03/2004
  3 DATA, LOCAL E UF DE NASCIMENTO
  22/07/1984, RIO VERDE, GO
  4a DATA EMISSÃO   4b VALIDADE      ACC
  16/05/2025        15/05/2035               D
  4d CPF            5 Nº REGISTRO    9 CAT HAB
  123.456.789-09    47182936509      AE
  FILIAÇÃO
  PEDRO EXEMPLO DA SILVA E SOUZA
  A    15/05/2035                    D
  B    15/05/2035                    BE`;

function readLicenceText(text) {
  return extractLicence([createTextPage(text)]);
}

function eraseLabels(text) {
  return text.replace(/NOME|SOBRE|REGISTRO|VALIDADE|CAT\.? HAB|CPF/g, (label) => ' '.repeat(label.length));
}

describe.each([
  ['before June 2022', OLD_LAYOUT],
  ['since June 2022', NEW_LAYOUT],
])('a licence in the layout %s', (_, text) => {
  it('gives name, number, category and expiry', () => {
    expect(readLicenceText(text)).toEqual(EXPECTED_FIELDS);
  });

  it('gives the same fields when its labels are illegible', () => {
    expect(readLicenceText(eraseLabels(text))).toEqual(EXPECTED_FIELDS);
  });

  it('keeps a labelled number whose check digit fails', () => {
    expect(readLicenceText(text.replace('47182936509', '47182936501')).licenceNumber).toBe('47182936501');
  });

  it('does not take the CPF for an unread number', () => {
    expect(readLicenceText(text.replace('47182936509', '           ')).licenceNumber).toBeNull();
  });

  it('does not take another letter for an unread category', () => {
    expect(readLicenceText(text.replace(' AE', '')).licenceCategory).toBeNull();
  });

  it('does not take another date for an unread expiry', () => {
    expect(readLicenceText(text.replaceAll('15/05/2035', '          ')).licenceExpiry).toBeNull();
  });
});

describe('a document that is no licence', () => {
  it('gives no field', () => {
    const fields = readLicenceText('NOME\nAUTO POSTO EXEMPLO\n01/01/2027  02/01/2027');

    expect(Object.values(fields)).toEqual([null, null, null, null]);
  });
});
