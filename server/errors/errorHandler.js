import { convertToApiError } from './convertToApiError.js';

/** Sets the reply's status and headers for `error`, logs server faults, and returns the ApiError. */
export function prepareErrorReply(error, request, reply) {
  const apiError = convertToApiError(error, request);
  if (apiError.status >= 500) request.log.error({ err: error }, 'request failed');
  reply.code(apiError.status).headers(apiError.headers);
  return apiError;
}

export function sendJsonError(error, request, reply) {
  const { code, message, fields } = prepareErrorReply(error, request, reply);
  return reply.type('application/json').send({ code, message, fields });
}

export function sendNotFound(request, reply) {
  return reply.code(404).send({ code: 'not_found', message: 'No such route' });
}
