import { authenticateSessionId } from '../access/sessions.js';
import { convertToApiError } from './convertToApiError.js';

/** Sets the reply's status and headers for `error`, logs server faults, and returns the ApiError. */
export function prepareErrorReply(error, request, reply) {
  const apiError = convertToApiError(error, request);
  if (apiError.status >= 500) request.log.error({ err: error }, 'request failed');
  reply.code(apiError.status).headers(apiError.headers);
  return apiError;
}

/**
 * A request fails in arbitrary ways if its organization or member is deleted after it was authorized.
 * Returns the 401 of the ended session in that case, and otherwise `error`.
 */
async function findErrorCause(error, request) {
  if (!request.sessionId || convertToApiError(error, request).status !== 500) return error;
  try {
    await authenticateSessionId(request.server, request.sessionId);
    return error;
  } catch (sessionError) {
    return sessionError.status === 401 ? sessionError : error;
  }
}

export async function sendJsonError(error, request, reply) {
  const cause = await findErrorCause(error, request);
  const { code, message, fields } = prepareErrorReply(cause, request, reply);
  return reply.type('application/json').send({ code, message, fields });
}

export function sendNotFound(request, reply) {
  return reply.code(404).send({ code: 'not_found', message: 'No such route' });
}
