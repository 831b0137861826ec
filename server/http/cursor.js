import { z } from 'zod';

export function encodeCursor(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Builds the schema of an opaque cursor whose decoded value fits `valueSchema`. */
export function createCursorSchema(valueSchema) {
  return z
    .string()
    .max(1_000)
    .transform((cursor, context) => {
      try {
        return valueSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue('Not a value that this server issued');
        return z.NEVER;
      }
    });
}
