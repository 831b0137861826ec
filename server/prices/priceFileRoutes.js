import { DENT_SIZES } from '@dentwright/domain/panels/panels.js';
import { PANEL_GROUP_KEYS } from '@dentwright/domain/priceLists/panelGroups.js';
import { buildHailSheetRows } from '@dentwright/domain/priceLists/sheets/hailTables.js';
import {
  getPriceFileName,
  MAX_PRICE_FILE_BYTES,
  PRICE_FILE_MIME_TYPES,
  PRICE_FILE_TOO_LARGE_MESSAGE,
} from '@dentwright/domain/priceLists/sheets/priceFiles.js';
import multipart from '@fastify/multipart';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { z } from 'zod';
import { ApiError, createInvalidInputError } from '../errors/ApiError.js';
import { idParamsSchema } from '../http/commonSchemas.js';
import { importPriceFile } from './importPriceFile.js';
import { loadPriceList } from './priceListStore.js';

const importResultSchema = z.object({
  cells: z.array(
    z.object({
      panel: z.enum(PANEL_GROUP_KEYS),
      min: z.int(),
      max: z.int().nullable().describe('Null for an open bracket'),
      size: z.enum(DENT_SIZES),
      priceCents: z.int().nullable().describe('Null for no price'),
    }),
  ),
  warnings: z.array(
    z.object({ row: z.int().nullable(), column: z.string().nullable(), message: z.string() }),
  ),
});

async function readUploadedFile(request) {
  const missingFileError = createInvalidInputError({
    file: 'Send a CSV or xlsx file as the multipart field "file"',
  });
  try {
    const part = await request.file();
    const bytes = await part?.toBuffer();
    if (part?.fieldname === 'file') return bytes;
  } catch (error) {
    const isTooLarge = error.code === 'FST_REQ_FILE_TOO_LARGE';
    if (isTooLarge) throw new ApiError(413, 'too_large', PRICE_FILE_TOO_LARGE_MESSAGE);
  }
  throw missingFileError;
}

export async function priceFileRoutes(app) {
  await app.register(multipart, {
    limits: { fileSize: MAX_PRICE_FILE_BYTES, files: 1, fields: 10 },
  });

  app.post(
    '/price-lists/import',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Read a hail matrix from the multipart field "file", saving nothing',
        consumes: ['multipart/form-data'],
        response: { 200: importResultSchema },
      },
    },
    async (request) => importPriceFile(await readUploadedFile(request)),
  );

  app.get(
    '/price-lists/:id/export',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Download a hail-by-panel list as a spreadsheet',
        params: idParamsSchema,
        querystring: z.object({
          format: z.enum(Object.keys(PRICE_FILE_MIME_TYPES)).default('csv'),
        }),
      },
    },
    async ({ member, params, query: { format } }, reply) => {
      const { name, prices } = await app.records.transact(member.orgId, (transaction) =>
        loadPriceList(transaction, params.id),
      );
      if (prices.listType !== 'hailByPanel') {
        throw new ApiError(409, 'not_exportable', 'Only a hail-by-panel list can be exported');
      }
      const rows = buildHailSheetRows(prices.hailTables);
      return reply
        .type(PRICE_FILE_MIME_TYPES[format])
        .header('content-disposition', `attachment; filename="${getPriceFileName(name, format)}"`)
        .send(format === 'csv' ? Papa.unparse(rows) : await writeExcelFile(rows).toBuffer());
    },
  );
}
