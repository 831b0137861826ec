import { formatCentsPlain } from '@dentwright/domain/money/formatMoney.js';
import { formatCsv } from '@dentwright/domain/reports/exports/csv.js';
import { listItems } from '@dentwright/domain/sync/patch.js';
import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import Papa from 'papaparse';
import { listTeamMembers } from '../team/teamQueries.js';
import { readRecordPages } from './readRecordPages.js';

const README = `Your Dentwright data

estimates.csv      One row per estimate, for a spreadsheet. Totals are in dollars, before tax.
photos/            One folder per estimate, named by its number and id.
records/           Everything in full, one JSON file per kind of record. Money is in cents.
organization.json  The business and its subscription.
members.json       The team.

Times are in UTC.
`;

// prettier-ignore
const CSV_COLUMNS = [
  'number', 'createdAt', 'status', 'workType', 'customerName', 'customerPhone', 'year', 'make',
  'model', 'color', 'vin', 'plate', 'stockNumber', 'roNumber', 'poNumber', 'total', 'id',
];

const sanitizeFileName = (name) => name.replace(/[^\w-]/g, '_');

const buildJsonFile = (name, value) => ({ name, input: JSON.stringify(value, null, 2) });

async function* generateJsonArray(pages) {
  let separator = '\n';
  yield '[';
  for await (const page of pages) {
    yield separator + page.join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

async function* generateEstimateCsv(pages) {
  yield Papa.BYTE_ORDER_MARK + CSV_COLUMNS.join(',');
  for await (const page of pages) {
    const rows = page
      .map((json) => JSON.parse(json))
      .filter((estimate) => !estimate.deletedAt)
      .map((estimate) => ({ ...estimate, total: formatCentsPlain(estimate.total) }));
    if (rows.length === 0) continue;
    yield `\r\n${formatCsv(CSV_COLUMNS, rows, { header: false })}`;
  }
}

async function* generatePhotoFiles(media, orgId, estimate) {
  const directoryName = sanitizeFileName(`${estimate.number}_${estimate.id}`);
  for (const { id: photoId, panelKey, subject } of listItems(estimate.photos)) {
    const jpeg = await media.readPhoto({ orgId, estimateId: estimate.id, photoId });
    // A photo that a phone has not uploaded yet has no file.
    if (!jpeg) continue;
    const fileName = sanitizeFileName(`${panelKey ?? subject ?? 'vehicle'}_${photoId}`);
    yield { name: `photos/${directoryName}/${fileName}.jpg`, input: jpeg };
  }
}

/** Yields an organization's files for `makeZip`, which reads them only as fast as they download. */
export async function* generateExportFiles({ db, media }, orgId) {
  const organization = await db
    .selectFrom('organizations')
    .select(['id', 'name', 'ownerId', 'subscriptionStatus', 'billingCustomerId', 'createdAt'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const readPages = (kind) => readRecordPages(db, orgId, kind);

  yield { name: 'README.txt', input: README };
  yield buildJsonFile('organization.json', organization);
  yield buildJsonFile('members.json', await listTeamMembers(db, orgId));
  yield { name: 'estimates.csv', input: generateEstimateCsv(readPages('estimate')) };
  for (const kind of Object.keys(RECORD_KINDS)) {
    yield { name: `records/${kind}.json`, input: generateJsonArray(readPages(kind)) };
  }
  for await (const page of readRecordPages(db, orgId, 'estimate', '"photos"')) {
    for (const json of page) yield* generatePhotoFiles(media, orgId, JSON.parse(json));
  }
}
