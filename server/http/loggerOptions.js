// The route pattern stands in for the URL, whose path and query can hold tokens and search terms.
const serializeRequest = (request) => ({
  method: request.method,
  route: request.routeOptions?.url,
});

function serializeError(error) {
  // PostgreSQL, SMTP and parser errors quote their input in the message.
  const mayQuoteInput = error.code !== undefined || error.name === 'SyntaxError';
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    responseCode: error.responseCode,
    message: mayQuoteInput ? undefined : error.message,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Logs by allowlist, so that no token, code or personal data is written. */
export function createLoggerOptions({ logLevel }) {
  return { level: logLevel, serializers: { req: serializeRequest, err: serializeError } };
}
