/** The URL parameters that the signed-out screens pass along. */
export type AuthParams = {
  email?: string;
  /** The user chose "I have an invite code". */
  invite?: 'true';
  /** The user forgot the password. */
  reset?: 'true';
};
