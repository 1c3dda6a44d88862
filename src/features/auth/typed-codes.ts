import { LIMITS } from '@/api/generated/limits';
import { formatInviteCode, INVITE_GROUP_LENGTH } from '@/domain/invite-codes';

const SIGN_IN_CODE_PATTERN = /\b\d{3}[ -]?\d{3}\b/;
/** The server's alphabet, which omits 0, O, 1, I and L. */
const INVITE_GROUP = `[2-9A-HJKMNP-Z]{${INVITE_GROUP_LENGTH}}`;
/** In order of certainty: two words in capitals, such as a name, can also match the second. */
const INVITE_PATTERNS = [
  new RegExp(`\\b${INVITE_GROUP}-?${INVITE_GROUP}\\b`),
  new RegExp(`\\b${INVITE_GROUP} ${INVITE_GROUP}\\b`),
  new RegExp(`\\b${INVITE_GROUP}-${INVITE_GROUP}\\b`, 'i'),
];

/** The digits of a partly typed code, or of a code inside a pasted mail. */
export function extractSignInCode(text: string): string {
  const codeText = SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength);
}

/** The letters and digits of a partly typed code, or of a code inside a pasted message. */
export function extractInviteCode(text: string): string {
  const codeText = INVITE_PATTERNS.map((pattern) => pattern.exec(text)?.[0]).find(Boolean) ?? text;
  return codeText
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, LIMITS.inviteCodeLength);
}

export function formatTypedInviteCode(text: string): string {
  return formatInviteCode(extractInviteCode(text));
}
