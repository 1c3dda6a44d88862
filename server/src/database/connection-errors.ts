/** Socket errors, and the SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown or start-up). */
const CONNECTION_ERROR_CODE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
/** `pg` raises these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** Whether `error`, or an error in its `cause` chain, is a lost or refused connection that a retry may overcome. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message) || isConnectionError(error.cause)
  );
}
