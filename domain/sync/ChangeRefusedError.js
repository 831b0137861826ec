/** A change that the rules reject. `message` is shown to the user who made the change. */
export class ChangeRefusedError extends Error {
  /** @param {Object<string, string>} [fields] A message for each invalid field path. */
  constructor(code, message, fields) {
    super(message);
    this.name = 'ChangeRefusedError';
    this.code = code;
    this.fields = fields;
  }
}

/** `fields` maps each invalid field's dotted path to its message. */
export function createInvalidInputError(fields) {
  const [[fieldPath, message]] = Object.entries(fields);
  return new ChangeRefusedError('invalid_input', `${fieldPath}: ${message}`, fields);
}
