import {
  ChangeRefusedError,
  createInvalidInputError,
} from '@dentwright/domain/sync/ChangeRefusedError.js';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isConnectionError } from '../database/isConnectionError.js';
import { ApiError } from './ApiError.js';

const MAX_REPORTED_FIELDS = 50;
const CLIENT_CLOSED_STATUS = 499;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const STATUS_BY_REFUSAL_CODE = { not_found: 404, invalid_input: 400, forbidden: 403 };
const CODE_BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_media_type' };

function collectFieldMessages({ validation, validationContext }) {
  const messages = new Map();
  for (const { instancePath, message } of validation.slice(0, MAX_REPORTED_FIELDS)) {
    const fieldName = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    if (!messages.has(fieldName)) messages.set(fieldName, message);
  }
  return Object.fromEntries(messages);
}

function convertRefusal({ code, message, fields }) {
  return new ApiError(STATUS_BY_REFUSAL_CODE[code] ?? 409, code, message, fields);
}

export function convertToApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error instanceof ChangeRefusedError) return convertRefusal(error);
  if (hasZodFastifySchemaValidationErrors(error)) {
    return convertRefusal(createInvalidInputError(collectFieldMessages(error)));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = Number((request.routeOptions.bodyLimit / BYTES_PER_MEGABYTE).toFixed(2));
    return new ApiError(413, 'too_large', `The request is over the limit of ${megabytes} MB`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODE_BY_STATUS[error.statusCode] ?? 'bad_request';
    return new ApiError(error.statusCode, code, error.message);
  }
  // Fastify destroys the response's stream if the client has left, which is no fault of the server.
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE' && request.socket.destroyed) {
    return new ApiError(CLIENT_CLOSED_STATUS, 'client_closed', 'The client closed the connection');
  }
  if (isConnectionError(error)) {
    return new ApiError(503, 'unavailable', 'The server is unavailable. Try again in a moment.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}
