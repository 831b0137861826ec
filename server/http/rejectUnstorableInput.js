import { createInvalidInputError } from '../errors/ApiError.js';

const MAX_NESTING_DEPTH = 32;

// PostgreSQL stores neither NUL nor a lone surrogate in text or jsonb.
const isStorableText = (text) => !text.includes('\0') && text.isWellFormed();

function assertStorable(value, path) {
  const rejectValue = (message) => {
    throw createInvalidInputError({ [path.slice(1).join('.') || path[0]]: message });
  };
  if (typeof value === 'string' && !isStorableText(value)) {
    rejectValue('Remove the characters that cannot be saved');
  }
  if (value === null || typeof value !== 'object' || ArrayBuffer.isView(value)) return;
  if (path.length > MAX_NESTING_DEPTH) rejectValue(`Nest at most ${MAX_NESTING_DEPTH} levels`);
  for (const [key, child] of Object.entries(value)) {
    assertStorable(key, path);
    assertStorable(child, [...path, key]);
  }
}

/**
 * preValidation hook. A route that answers each item of a batch separately sets
 * `config.validatesBodyItems`, so that one invalid item does not fail the others.
 */
export async function rejectUnstorableInput(request) {
  assertStorable(request.params, ['params']);
  assertStorable(request.query, ['querystring']);
  if (!request.routeOptions.config.validatesBodyItems) assertStorable(request.body, ['body']);
}
