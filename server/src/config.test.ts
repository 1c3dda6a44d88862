import { expect, it } from 'vitest';
import { parseConfig, productionVariablesSchema } from './config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://trecho@db.example.com/trecho',
  HMAC_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Trecho <no-reply@example.com>',
  S3_ENDPOINT: 'https://s3.example.com',
  S3_BUCKET: 'trecho',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'key',
  TRANSCRIPTION_URL: 'http://127.0.0.1:8080',
};

function parseWith(variables) {
  return parseConfig(productionVariablesSchema, { ...REQUIRED_VARIABLES, ...variables });
}

it('names every missing variable in one error', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `  ${name}: is not set`);

  for (const line of expectedLines) expect(() => parseConfig(productionVariablesSchema, {})).toThrow(line);
});

it('binds to loopback and trusts no proxy by default', () => {
  expect(parseWith({})).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXY_COUNT: 0 });
});

it('treats a blank variable as unset', () => {
  expect(parseWith({ PORT: '', ROUTING_URL: ' ' })).toEqual(parseWith({}));
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@host/trecho'],
  ['HMAC_SECRET', 'too-short'],
  ['SMTP_URL', 'mail.example.com:465'],
  ['ROUTING_URL', 'localhost:8002'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXY_COUNT', 'true'],
])('names an invalid %s without quoting its value', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name}: `);
  expect(() => parseWith({ [name]: value })).not.toThrow(value);
});
