import { DENT_SIZES } from '@dentwright/domain/panels/panels.js';
import { PANEL_GROUP_KEYS } from '@dentwright/domain/priceLists/panelGroups.js';
import { buildHailSheetRows } from '@dentwright/domain/priceLists/sheets/hailTables.js';
import {
  getPriceFileName,
  MAX_PRICE_FILE_BYTES,
  PRICE_FILE_MIME_TYPES,
  PRICE_FILE_TOO_LARGE_MESSAGE,
} from '@dentwright/domain/priceLists/sheets/priceFiles.js';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { z } from 'zod';
import { ApiError } from '../errors/ApiError.js';
import { idParamsSchema } from '../http/commonSchemas.js';
import { registerMultipartBody, uploadedFileSchema } from '../http/multipartBody.js';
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

export async function registerPriceFileRoutes(app) {
  const readMultipartBody = await registerMultipartBody(app, {
    maxFileBytes: MAX_PRICE_FILE_BYTES,
    tooLargeMessage: PRICE_FILE_TOO_LARGE_MESSAGE,
  });

  app.post(
    '/price-lists/import',
    {
      config: { access: 'owner' },
      preValidation: readMultipartBody,
      schema: {
        summary: 'Read a hail matrix from a CSV or xlsx file, saving nothing',
        consumes: ['multipart/form-data'],
        body: z.object({ file: uploadedFileSchema }),
        response: { 200: importResultSchema },
      },
    },
    ({ body }) => importPriceFile(body.file),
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
      const reader = app.records.createReader(member.orgId);
      const { name, prices } = await loadPriceList(reader, params.id);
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
