import { panelKeySchema } from '@dentwright/domain/estimates/collectionSchemas.js';
import { VEHICLE_SUBJECTS } from '@dentwright/domain/photos/vehicleSubjects.js';
import { idSchema, timestampSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { formatPanelEntryId, parsePanelEntryId } from '../estimates/panelEntryId.js';
import { uploadedFileSchema } from '../http/multipartBody.js';
import { PHOTO_SIZES } from './mediaStore.js';

const panelEntryIdSchema = z
  .string()
  .transform(parsePanelEntryId)
  .pipe(z.object({ estimateId: idSchema, panelKey: panelKeySchema }));

export const photoUploadSchema = z
  .object({
    file: uploadedFileSchema,
    id: idSchema.optional().describe('Makes a repeated upload harmless'),
    estimateId: idSchema.optional(),
    panelKey: panelKeySchema.optional(),
    panelEntryId: panelEntryIdSchema.optional().describe('In place of estimateId and panelKey'),
    subject: z.enum(VEHICLE_SUBJECTS).optional(),
    takenAt: timestampSchema.optional(),
  })
  .refine(({ estimateId, panelEntryId }) => estimateId || panelEntryId, {
    path: ['estimateId'],
    message: 'Send an estimateId or a panelEntryId',
  })
  .transform(({ panelEntryId: panelEntry, ...upload }) => ({ ...upload, ...panelEntry }));

export const photoParamsSchema = z.object({ id: idSchema });
export const estimateQuerySchema = z.object({ estimateId: idSchema });
export const photoFileQuerySchema = estimateQuerySchema.extend({
  size: z.enum(PHOTO_SIZES).default('full'),
});

export const photoSchema = z.object({
  id: z.string(),
  estimateId: z.string(),
  panelKey: z.string().nullable(),
  panelEntryId: z.string().nullable(),
  subject: z.string().nullable(),
  takenAt: z.string(),
  uploadState: z.enum(['pending', 'uploaded']),
  storagePath: z.string().describe('The API path that serves the image'),
});

export function toPhotoResource({ estimateId, photoId }, item, uploadState) {
  return {
    id: photoId,
    estimateId,
    panelKey: item.panelKey ?? null,
    panelEntryId: item.panelKey ? formatPanelEntryId(estimateId, item.panelKey) : null,
    subject: item.subject ?? null,
    takenAt: item.takenAt,
    uploadState,
    storagePath: `/photos/${photoId}?estimateId=${estimateId}`,
  };
}
