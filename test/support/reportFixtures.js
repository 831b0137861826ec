import { randomUUID } from 'node:crypto';
import { ALL_TIME } from '@dentwright/domain/dates/periods.js';
import { createExportFiles } from '@dentwright/domain/reports/exports/exportFiles.js';
import { planExport } from '@dentwright/domain/reports/exports/planExport.js';
import Papa from 'papaparse';
import { OWNER } from './memoryOrganization.js';

// Each `organization` here is from `createMemoryOrganization`.

const XERO_SETTINGS = { xeroAccountCode: '400', xeroTaxType: 'Tax on Sales' };

export const parseCsvRows = (text) => Papa.parse(text, { header: true }).data;

export function sumCsvCents(rows, ...columns) {
  const cells = rows.flatMap((row) => columns.map((column) => row[column]));
  return cells.reduce((sum, cell) => sum + Math.round(Number(cell) * 100), 0);
}

/** Returns the export's files, each with its parsed `rows`. It takes the options of `planExport`. */
export async function exportRecords(organization, options) {
  const plan = planExport({
    period: ALL_TIME,
    invoiceRows: organization.listIndexRows('invoice'),
    exportRows: organization.listIndexRows('invoiceExport'),
    ...options,
  });
  const files = await createExportFiles(plan, {
    settings: XERO_SETTINGS,
    loadInvoices: async (ids) => ids.map((id) => organization.getRecord('invoice', id)),
  });
  return files.map((file) => ({ ...file, rows: parseCsvRows(file.text) }));
}

export async function exportAndMarkRecords(organization, options) {
  const files = await exportRecords(organization, options);
  const patch = { format: options.format, exportedKeys: files.flatMap(({ keys }) => keys) };
  organization.editRecord(OWNER, 'invoiceExport', randomUUID(), patch, { create: true });
  return files;
}
