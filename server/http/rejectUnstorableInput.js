import {
  isStorableText,
  UNSTORABLE_TEXT_MESSAGE,
} from '@dentwright/domain/validation/fieldSchemas.js';
import { createInvalidInputError } from '../errors/ApiError.js';

const MAX_NESTING_DEPTH = 32;

/** Returns the `{path, message}` of the first value or key that cannot be stored, or null. */
function findUnstorableValue(value, depth) {
  if (typeof value === 'string') {
    return isStorableText(value) ? null : { path: [], message: UNSTORABLE_TEXT_MESSAGE };
  }
  if (value === null || typeof value !== 'object') return null;
  if (depth > MAX_NESTING_DEPTH) {
    return { path: [], message: `Nest at most ${MAX_NESTING_DEPTH} levels` };
  }
  // Object.keys would convert every index of a long array to a string.
  for (const key of Array.isArray(value) ? value.keys() : Object.keys(value)) {
    const problem = findUnstorableValue(key, depth) ?? findUnstorableValue(value[key], depth + 1);
    if (problem) return { ...problem, path: [key, ...problem.path] };
  }
  return null;
}

function assertStorable(input, inputName) {
  const problem = findUnstorableValue(input, 1);
  if (!problem) return;
  throw createInvalidInputError({ [problem.path.join('.') || inputName]: problem.message });
}

/**
 * preValidation hook. A route that answers each item of a batch separately sets
 * `config.validatesBodyItems`, so that one invalid item does not fail the others.
 */
export async function rejectUnstorableInput(request) {
  assertStorable(request.params, 'params');
  assertStorable(request.query, 'querystring');
  if (!request.routeOptions.config.validatesBodyItems) assertStorable(request.body, 'body');
}
