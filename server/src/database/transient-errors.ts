const SOCKET_ERROR_CODE = /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57P (shutdown or start-up). */
const TRANSIENT_SQLSTATE = /^(08|40|53|57P)/;
/** `pg` raises these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** Whether `error`, or an error in its `cause` chain, is a database failure that a retry may overcome. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    SOCKET_ERROR_CODE.test(code) ||
    TRANSIENT_SQLSTATE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isTransientError(error.cause)
  );
}
