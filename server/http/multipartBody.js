import { createInvalidInputError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { createFieldError } from '../errors/ApiError.js';

const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };
const INVALID_FORM_MESSAGE = 'Send one file in the field "file" of a complete multipart form';

export const uploadedFileSchema = z.instanceof(Buffer, { error: INVALID_FORM_MESSAGE });

/**
 * Lets the routes of `app` receive forms, and returns the preValidation hook that reads one into
 * `request.body`. Unlike the plugin's own hook, it reports a malformed form as a client error.
 */
export async function registerMultipartBody(app, { maxFileBytes, tooLargeMessage }) {
  await app.register(multipart, { limits: { ...FORM_LIMITS, fileSize: maxFileBytes } });

  return async function readMultipartBody(request) {
    const entries = [];
    try {
      for await (const part of request.parts()) {
        entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
      }
    } catch (error) {
      if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
        throw createFieldError(413, 'too_large', 'file', tooLargeMessage);
      }
      throw createInvalidInputError({ file: INVALID_FORM_MESSAGE });
    }
    request.body = Object.fromEntries(entries);
  };
}
