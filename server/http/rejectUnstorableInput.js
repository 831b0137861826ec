import { createInvalidInputError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import {
  isStorableText,
  UNSTORABLE_TEXT_MESSAGE,
} from '@dentwright/domain/validation/fieldSchemas.js';

const MAX_NESTING_DEPTH = 32;
// A schema reports every invalid value, so this bounds the time and memory that validation takes.
// It leaves 300 values for each vehicle of the largest invoice.
const MAX_VALUE_COUNT = 150_000;

/** Throws an invalid input error for text that PostgreSQL cannot store, or an oversized structure. */
export function assertStorable(input, inputName) {
  const path = [];
  let valueCount = 0;
  const createError = (message) =>
    createInvalidInputError({ [path.join('.') || inputName]: message });

  function checkValue(value) {
    if (typeof value === 'string' && !isStorableText(value))
      throw createError(UNSTORABLE_TEXT_MESSAGE);
    if (value === null || typeof value !== 'object') return;
    if (path.length >= MAX_NESTING_DEPTH)
      throw createError(`Nest at most ${MAX_NESTING_DEPTH} levels`);

    const keys = Object.keys(value);
    valueCount += keys.length;
    if (valueCount > MAX_VALUE_COUNT) {
      throw createError(`Send ${formatCount(MAX_VALUE_COUNT, 'value')} at most`);
    }
    for (const key of keys) {
      checkValue(key);
      path.push(key);
      checkValue(value[key]);
      path.pop();
    }
  }

  checkValue(input);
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
