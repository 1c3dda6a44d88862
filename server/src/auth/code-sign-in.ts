import { eq } from 'drizzle-orm';
import { createOwner } from '../account/create-owner.ts';
import { users } from '../account/tables.ts';
import type { UserRow } from '../account/users.ts';
import type { Transaction } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { createRateLimiter } from './rate-limiter.ts';
import { createSession, findActiveSession, hashToken, revokeSessions, type SignedInSession } from './sessions.ts';
import { composeSignInCodeMail, type Language } from './sign-in-code-mail.ts';
import {
  attemptSignInCode,
  calculateSignInCodeKey,
  consumeSignInCode,
  createSignInCode,
  storeSignInCode,
} from './sign-in-codes.ts';

interface CodeRequest {
  email: string;
  language: Language;
  ipAddress: string | undefined;
}

interface CodeVerification {
  email: string;
  code: string;
  timeZone: string;
  ipAddress: string | undefined;
  callerToken: string | undefined;
}

export async function sendSignInCode(
  dependencies: Dependencies,
  { email, language, ipAddress }: CodeRequest,
): Promise<void> {
  const { database, mailer, settings } = dependencies;
  const rateLimiter = createRateLimiter(dependencies);
  await rateLimiter.consume('hourlyCodeRequests', email);
  await rateLimiter.consume('dailyCodeRequests', email);
  await rateLimiter.consume('ipCodeRequests', ipAddress);

  const code = createSignInCode();
  try {
    await mailer.sendMail(composeSignInCodeMail(email, code, language));
  } catch (cause) {
    await rateLimiter.refund('hourlyCodeRequests', email);
    await rateLimiter.refund('dailyCodeRequests', email);
    throw new ApiError('service_unavailable', 'The mail server did not accept the message', { cause });
  }
  // Stored after sending, so that a failed resend leaves the previous code valid.
  await storeSignInCode(database, calculateSignInCodeKey(settings.hmacSecret, email, code));
}

/** Sign-up does not prove ownership of an address. Whoever registered another person's address loses access here. */
async function markEmailVerified(transaction: Transaction, user: UserRow, callerToken?: string): Promise<void> {
  if (user.emailVerifiedAt) return;
  const callerSession = callerToken ? await findActiveSession(transaction, hashToken(callerToken)) : undefined;
  const isRegistrant = callerSession?.userId === user.id;
  await transaction
    .update(users)
    .set({ emailVerifiedAt: new Date(), passwordHash: isRegistrant ? user.passwordHash : null })
    .where(eq(users.id, user.id));
  if (!isRegistrant) await revokeSessions(transaction, user.id);
}

export async function verifySignInCode(
  dependencies: Dependencies,
  { email, code, timeZone, ipAddress, callerToken }: CodeVerification,
): Promise<SignedInSession & { isNewUser: boolean }> {
  const { database, settings } = dependencies;
  await createRateLimiter(dependencies).consume('ipSignInAttempts', ipAddress);
  const invalidCodeError = new ApiError('invalid_code', 'code is incorrect, expired or already used');
  const key = calculateSignInCodeKey(settings.hmacSecret, email, code);
  if (!(await attemptSignInCode(database, key))) throw invalidCodeError;

  return database.transaction(async (transaction) => {
    if (!(await consumeSignInCode(transaction, key))) throw invalidCodeError;
    const now = new Date();
    const [user] = await transaction.select().from(users).where(eq(users.email, email)).for('no key update');
    if (user) await markEmailVerified(transaction, user, callerToken);
    const userId = user?.id ?? (await createOwner(transaction, { name: '', email, timeZone, emailVerifiedAt: now }));
    return { ...(await createSession(transaction, { userId, codeVerifiedAt: now })), isNewUser: !user };
  });
}
