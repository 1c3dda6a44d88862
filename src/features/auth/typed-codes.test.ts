import { extractInviteCode, extractSignInCode, formatTypedInviteCode } from './typed-codes';

it.each([
  ['04', '04'],
  ['048 291', '048291'],
  ['Vale por 10 minutos: 048291.', '048291'],
  ['0482915', '048291'],
])('reads the sign-in code in %j as %s', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});

it.each([
  'K7MPQ3XW9R',
  ' k7mpq-3xw9r ',
  'k7m pq3 xw9r',
  'Seu convite para o Trecho: K7MPQ-3XW9R. Vale até 18/01.',
  'Oi, BRUNA SERRA! Use o código *K7MPQ3XW9R*',
  'Seu código é K7MPQ 3XW9R',
  'o codigo e k7mpq-3xw9r',
])('reads the invite code in %j', (text) => {
  expect(extractInviteCode(text)).toBe('K7MPQ3XW9R');
});

it.each([
  ['k7mpq', 'K7MPQ'],
  ['K7MPQ-', 'K7MPQ'],
  ['k7mpq3', 'K7MPQ-3'],
])('shows the partial invite code %j as %s', (text, expectedText) => {
  expect(formatTypedInviteCode(text)).toBe(expectedText);
});
