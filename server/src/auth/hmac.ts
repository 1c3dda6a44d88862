import { createHmac } from 'node:crypto';

/** Keyed, because a plain hash of a six-digit code, an e-mail address or an IP address can be reversed by search. */
export function calculateHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}
