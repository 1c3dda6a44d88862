import { randomInt } from 'node:crypto';
import { LIMITS } from '../limits.ts';

/** Omits 0, O, 1, I and L, which are confused when read or typed. */
const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export function createInviteCode(): string {
  return Array.from({ length: LIMITS.inviteCodeLength }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join('');
}

export function calculateInviteExpiry(createdAt: Date): Date {
  return new Date(createdAt.getTime() + INVITE_LIFETIME_MS);
}

/** Accepts a code as typed or pasted: in any case, with spaces, hyphens or other separators. */
export function normalizeInviteCode(typedCode: string): string {
  return typedCode
    .normalize('NFKC')
    .toUpperCase()
    .replaceAll(/[^A-Z0-9]/g, '');
}
