import { createOwner } from '../account/create-owner.ts';
import { findUserByEmail, lockUser } from '../account/users.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { createRateLimiter } from './rate-limiter.ts';
import { createSession, type SignedInSession } from './sessions.ts';

interface Credentials {
  email: string;
  password: string;
  ipAddress: string | undefined;
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}

export async function signUp(
  dependencies: Dependencies,
  { password, ipAddress, ...owner }: Credentials & { name: string; timeZone: string },
): Promise<SignedInSession> {
  await createRateLimiter(dependencies).consume('ipSignUps', ipAddress);
  const passwordHash = await hashPassword(password);
  return dependencies.database.transaction(async (transaction) => {
    const userId = await createOwner(transaction, { ...owner, passwordHash });
    return createSession(transaction, { userId });
  });
}

export async function logIn(
  dependencies: Dependencies,
  { email, password, ipAddress }: Credentials,
): Promise<SignedInSession> {
  const { database } = dependencies;
  const rateLimiter = createRateLimiter(dependencies);
  await rateLimiter.consume('passwordAttempts', email);
  await rateLimiter.consume('ipSignInAttempts', ipAddress);

  const user = await findUserByEmail(database, email);
  const isCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isCorrect) throw createCredentialsError();
  await rateLimiter.reset('passwordAttempts', email);

  return database.transaction(async (transaction) => {
    // The password may have been changed or cleared during verification, along with all of its sessions.
    const currentUser = await lockUser(transaction, user.id);
    if (currentUser?.passwordHash !== user.passwordHash) throw createCredentialsError();
    return createSession(transaction, { userId: user.id });
  });
}
