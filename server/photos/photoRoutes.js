import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@dentwright/domain/photos/photoLimits.js';
import { createListSchema, noContentSchema } from '../http/commonSchemas.js';
import { registerMultipartBody } from '../http/multipartBody.js';
import { listEstimatePhotos, readPhotoImage, removePhoto, savePhoto } from './photos.js';
import {
  estimateQuerySchema,
  photoFileQuerySchema,
  photoParamsSchema,
  photoSchema,
  photoUploadSchema,
} from './photoResource.js';

export async function registerPhotoRoutes(app) {
  const readMultipartBody = await registerMultipartBody(app, {
    maxFileBytes: MAX_PHOTO_BYTES,
    tooLargeMessage: `This photo is over the limit of ${MAX_PHOTO_MEGABYTES} MB`,
  });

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
