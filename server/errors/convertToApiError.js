import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isConnectionError } from '../database/isConnectionError.js';
import { ApiError, createInvalidInputError } from './ApiError.js';

const MAX_REPORTED_FIELDS = 50;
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

export function convertToApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.name === 'ChangeRefusedError') {
    const status = STATUS_BY_REFUSAL_CODE[error.code] ?? 409;
    return new ApiError(status, error.code, error.message, error.fields);
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    return createInvalidInputError(collectFieldMessages(error));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = Number((request.routeOptions.bodyLimit / BYTES_PER_MEGABYTE).toFixed(2));
    return new ApiError(413, 'too_large', `The request is over the limit of ${megabytes} MB`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODE_BY_STATUS[error.statusCode] ?? 'bad_request';
    return new ApiError(error.statusCode, code, error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError(503, 'unavailable', 'The server is unavailable. Try again in a moment.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}
