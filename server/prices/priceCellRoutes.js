import { WORK_TYPES } from '@dentwright/domain/estimates/workTypes.js';
import { MATRIX_BRACKETS, MATRIX_SIZES } from '@dentwright/domain/priceLists/matrixBrackets.js';
import { centsSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { createListSchema } from '../http/commonSchemas.js';
import { loadBuiltInMatrices, replacePrices } from './priceListStore.js';

const BRACKET_KEYS = MATRIX_BRACKETS.map((bracket) => bracket.key);
const CELL_COUNT = WORK_TYPES.length * MATRIX_SIZES.length * BRACKET_KEYS.length;

const priceCellSchema = z.object({
  workType: z.enum(WORK_TYPES),
  size: z.enum(MATRIX_SIZES),
  bracket: z.enum(BRACKET_KEYS),
  priceCents: centsSchema.nullable(),
});
const priceCellListSchema = createListSchema(priceCellSchema.extend({ orgId: z.guid() }));

async function listPriceCells(reader, orgId) {
  const matrices = await loadBuiltInMatrices(reader);
  const items = matrices.flatMap(({ matrixWorkType: workType, prices }) =>
    MATRIX_SIZES.flatMap((size) =>
      prices.cells[size].map((priceCents, index) => ({
        orgId,
        workType,
        size,
        bracket: BRACKET_KEYS[index],
        priceCents,
      })),
    ),
  );
  return { items, next: null };
}

async function savePriceCells(transaction, items) {
  for (const matrix of await loadBuiltInMatrices(transaction)) {
    const cells = { ...matrix.prices.cells };
    for (const { workType, size, bracket, priceCents } of items) {
      if (workType !== matrix.matrixWorkType) continue;
      cells[size] = cells[size].with(BRACKET_KEYS.indexOf(bracket), priceCents);
    }
    await replacePrices(transaction, matrix, { ...matrix.prices, cells });
  }
}

export async function registerPriceCellRoutes(app) {
  app.get(
    '/price-cells',
    {
      schema: {
        summary: 'List the cells of every work type’s matrix',
        response: { 200: priceCellListSchema },
      },
    },
    ({ member: { orgId } }) => listPriceCells(app.records.createReader(orgId), orgId),
  );

  app.put(
    '/price-cells',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Change the named matrix cells',
        body: z.object({ items: z.array(priceCellSchema).max(CELL_COUNT) }),
        response: { 200: priceCellListSchema },
      },
    },
    ({ member: { orgId }, body }) =>
      app.records.transact(orgId, async (transaction) => {
        await savePriceCells(transaction, body.items);
        return listPriceCells(transaction, orgId);
      }),
  );
}
