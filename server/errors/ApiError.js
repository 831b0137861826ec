/** An expected failure. `message` and the values of `fields` are shown to the user. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.headers = {};
  }
}

/** Creates an ApiError whose message belongs under the form field `fieldName`. */
export function createFieldError(status, code, fieldName, message) {
  return new ApiError(status, code, message, { [fieldName]: message });
}
