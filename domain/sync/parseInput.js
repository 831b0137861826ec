import { createInvalidInputError } from './ChangeRefusedError.js';

const MAX_REPORTED_ISSUES = 20;

/** Returns the parsed `input`, or throws a ChangeRefusedError that names the invalid fields. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldMessages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => [issue.path.join('.') || 'input', issue.message]);
  throw createInvalidInputError(Object.fromEntries(fieldMessages));
}
