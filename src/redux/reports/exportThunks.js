import { MAX_EXPORT_RECORD_KEYS } from '@dentwright/domain/invoices/invoiceExportKind.js';
import { createExportFiles } from '@dentwright/domain/reports/exports/exportFiles.js';
import { editRecord, loadRecords } from '../records/recordThunks.js';
import { selectSettings } from '../settings/settingsSelectors.js';

/** Resolves with the files of `plan`, which is from `planExport`. It marks nothing as exported. */
export function prepareExportFiles(plan, onProgress) {
  return (dispatch, getState) =>
    createExportFiles(plan, {
      settings: selectSettings(getState()),
      loadInvoices: (ids) => dispatch(loadRecords({ kind: 'invoice', ids })),
      onProgress,
    });
}

export function shareExportFile({ text, fileName }) {
  return (dispatch, getState, { share }) =>
    share.shareTextFile({ text, fileName, mimeType: 'text/csv' });
}

/**
 * Records exactly what `files` hold, so that whatever arrived since they were made is still new.
 * Marks only accumulate, so repeating one, on this phone or another, changes nothing.
 */
export function markFilesExported({ format, files }) {
  return async (dispatch, getState, { ids }) => {
    const keys = files.flatMap((file) => file.keys);
    for (let offset = 0; offset < keys.length; offset += MAX_EXPORT_RECORD_KEYS) {
      const patch = { format, exportedKeys: keys.slice(offset, offset + MAX_EXPORT_RECORD_KEYS) };
      await dispatch(
        editRecord({ kind: 'invoiceExport', id: ids.createId(), patch, create: true }),
      );
    }
  };
}
