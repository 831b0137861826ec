const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH'];

// Connection exception, too many connections, and shutdown or startup.
const SQLSTATE_PATTERN = /^(08...|53300|57P0.)$/;

// pg gives these errors no code, so the message is all that identifies them.
const PG_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isConnectionError(error) {
  return (
    error.syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(error.code) ||
    SQLSTATE_PATTERN.test(error.code) ||
    PG_MESSAGE_PATTERN.test(error.message)
  );
}
