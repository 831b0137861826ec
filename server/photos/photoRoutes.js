import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@dentwright/domain/photos/photoLimits.js';
import multipart from '@fastify/multipart';
import { createFieldError, createInvalidInputError } from '../errors/ApiError.js';
import { createListSchema, noContentSchema } from '../http/commonSchemas.js';
import { listEstimatePhotos, readPhotoImage, removePhoto, savePhoto } from './photos.js';
import {
  estimateQuerySchema,
  photoFileQuerySchema,
  photoParamsSchema,
  photoSchema,
  photoUploadSchema,
} from './photoSchemas.js';

const MULTIPART_LIMITS = { files: 1, fileSize: MAX_PHOTO_BYTES, fields: 10, fieldSize: 1024 };

/** preValidation hook. Unlike the plugin's own, it reports a malformed form as a client error. */
async function readMultipartBody(request) {
  const entries = [];
  try {
    for await (const part of request.parts()) {
      entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      const message = `This photo is over the limit of ${MAX_PHOTO_MEGABYTES} MB`;
      throw createFieldError(413, 'too_large', 'file', message);
    }
    throw createInvalidInputError({ file: 'Send one photo in a complete multipart form' });
  }
  request.body = Object.fromEntries(entries);
}

export async function photoRoutes(app) {
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post(
    '/photos',
    {
      preValidation: readMultipartBody,
      schema: {
        summary: 'Upload a photo',
        consumes: ['multipart/form-data'],
        body: photoUploadSchema,
        response: { 201: photoSchema },
      },
    },
    async ({ member, body }, reply) => reply.code(201).send(await savePhoto(app, member, body)),
  );

  app.get(
    '/photos',
    {
      schema: {
        summary: "List an estimate's photos",
        querystring: estimateQuerySchema,
        response: { 200: createListSchema(photoSchema) },
      },
    },
    async ({ member, query }) => ({
      items: await listEstimatePhotos(app, member, query.estimateId),
      next: null,
    }),
  );

  app.get(
    '/photos/:id',
    {
      schema: {
        summary: 'Get a photo or its thumbnail',
        produces: ['image/jpeg'],
        params: photoParamsSchema,
        querystring: photoFileQuerySchema,
      },
    },
    async ({ member, params, query }, reply) => {
      const image = await readPhotoImage(app, member, { ...query, photoId: params.id });
      return reply.type('image/jpeg').send(image);
    },
  );

  app.delete(
    '/photos/:id',
    {
      schema: {
        summary: 'Remove a photo',
        params: photoParamsSchema,
        querystring: estimateQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ member, params, query }, reply) => {
      await removePhoto(app, member, { estimateId: query.estimateId, photoId: params.id });
      return reply.code(204).send();
    },
  );
}
