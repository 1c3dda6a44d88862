export interface TokenStorage {
  /** Rejects when the keychain cannot be read, which is not a sign-out. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
