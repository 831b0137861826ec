import { panelKeySchema } from '@dentwright/domain/estimates/collectionSchemas.js';
import { VEHICLE_SUBJECTS } from '@dentwright/domain/photos/vehicleSubjects.js';
import { idSchema, timestampSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { PHOTO_SIZES } from './mediaStore.js';

export const photoUploadSchema = z.object({
  file: z.instanceof(Buffer, { error: 'Attach the photo as a file' }),
  estimateId: idSchema,
  id: idSchema.optional().describe('Makes a repeated upload harmless'),
  panelKey: panelKeySchema.optional(),
  subject: z.enum(VEHICLE_SUBJECTS).optional(),
  takenAt: timestampSchema.optional(),
});

export const photoParamsSchema = z.object({ id: idSchema });
export const estimateQuerySchema = z.object({ estimateId: idSchema });
export const photoFileQuerySchema = estimateQuerySchema.extend({
  size: z.enum(PHOTO_SIZES).default('full'),
});

export const photoSchema = z.object({
  id: z.string(),
  estimateId: z.string(),
  panelKey: z.string().nullable(),
  subject: z.string().nullable(),
  takenAt: z.string(),
  uploadState: z.enum(['pending', 'uploaded']),
  storagePath: z.string().describe('The API path that serves the image'),
});

export function formatPhoto({ estimateId, photoId }, item, uploadState) {
  return {
    id: photoId,
    estimateId,
    panelKey: item.panelKey ?? null,
    subject: item.subject ?? null,
    takenAt: item.takenAt,
    uploadState,
    storagePath: `/photos/${photoId}?estimateId=${estimateId}`,
  };
}
