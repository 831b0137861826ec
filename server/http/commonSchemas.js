import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.guid() });

export const noContentSchema = z.undefined().describe('No content');

export const temporaryLinkSchema = z.object({ url: z.string(), expiresAt: z.iso.datetime() });

export const createListSchema = (itemSchema) =>
  z.object({ items: z.array(itemSchema), next: z.string().nullable() });
