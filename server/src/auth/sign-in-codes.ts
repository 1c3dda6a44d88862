import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../database/client.ts';
import { LIMITS } from '../limits.ts';
import { calculateHmac } from './hmac.ts';
import { signInCodes } from './tables.ts';

const MAX_ATTEMPT_COUNT = 5;

interface SignInCodeKey {
  emailHmac: string;
  codeHmac: string;
}

export function createSignInCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
}

/** `code` may be typed or pasted with separators. */
export function calculateSignInCodeKey(hmacSecret: string, email: string, code: string): SignInCodeKey {
  const digits = code.normalize('NFKC').replaceAll(/\D/g, '');
  return { emailHmac: calculateHmac(hmacSecret, email), codeHmac: calculateHmac(hmacSecret, `${email} ${digits}`) };
}

/** Replaces the address's previous code. */
export async function storeSignInCode(database: Database, { emailHmac, codeHmac }: SignInCodeKey): Promise<void> {
  const state = {
    codeHmac,
    attemptCount: 0,
    expiresAt: new Date(Date.now() + LIMITS.signInCodeLifetimeMinutes * 60_000),
  };
  await database
    .insert(signInCodes)
    .values({ emailHmac, ...state })
    .onConflictDoUpdate({ target: signInCodes.emailHmac, set: state });
}

/** Counts an attempt and tells whether the code matches. Runs outside a transaction: a refusal must not undo the count. */
export async function attemptSignInCode(database: Database, { emailHmac, codeHmac }: SignInCodeKey): Promise<boolean> {
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHmac, emailHmac),
        gt(signInCodes.expiresAt, new Date()),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning();
  return storedCode?.codeHmac === codeHmac;
}

/** Returns false when a concurrent request consumed the code first. */
export async function consumeSignInCode(executor: QueryExecutor, key: SignInCodeKey): Promise<boolean> {
  const { rowCount } = await executor
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHmac, key.emailHmac), eq(signInCodes.codeHmac, key.codeHmac)));
  return rowCount === 1;
}
