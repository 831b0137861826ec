const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH'];

// pg gives these errors no code, so the message is all that identifies them.
const PG_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isConnectionError(error) {
  return (
    error.syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(error.code) ||
    // PostgreSQL reports an error as FATAL when it ends or refuses the connection.
    error.severity === 'FATAL' ||
    PG_MESSAGE_PATTERN.test(error.message)
  );
}
