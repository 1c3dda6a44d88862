import { LIMITS } from '@/api/generated/limits';

export const INVITE_GROUP_LENGTH = LIMITS.inviteCodeLength / 2;

/** "ABCDE-FGHJK". A partial code gets the hyphen with its sixth character, so that Backspace can remove it. */
export function formatInviteCode(code: string): string {
  return [code.slice(0, INVITE_GROUP_LENGTH), code.slice(INVITE_GROUP_LENGTH)].filter(Boolean).join('-');
}
