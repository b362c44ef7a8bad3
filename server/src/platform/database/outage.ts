// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and Node's socket errors.
const OUTAGE_CODE_PATTERN = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;

// node-postgres gives its own connection errors no code.
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether PostgreSQL was unreachable, as opposed to rejecting a statement. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    OUTAGE_CODE_PATTERN.test(code) ||
    OUTAGE_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseOutage(error.cause)
  );
}
