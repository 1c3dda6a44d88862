import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are argon2id with 19 MiB and 2 passes. Keyboards differ in how they encode "ç", hence NFC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

/** Does the same work without a `passwordHash`, so that the response time does not reveal which addresses exist. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}
