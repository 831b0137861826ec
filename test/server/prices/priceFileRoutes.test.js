import { buildHailTables } from '@dentwright/domain/priceLists/sheets/hailTables.js';
import { unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { encodeMultipartForm } from '../../support/formBodies.js';
import { fetchPriceList, postPriceChanges } from '../../support/priceRequests.js';
import { startTestServer } from '../../support/testServer.js';

const HEADER = ['Panel', 'Dents', 'Dime', 'Nickel', 'Quarter', 'Half'];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

let server;
let owner;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await server.createTeam());
});
afterAll(() => server.close());

async function importFile(contents, fieldName = 'file') {
  const file = new File([contents], 'matrix');
  const { body, headers } = await encodeMultipartForm({ [fieldName]: file });
  return owner.request('POST', '/price-lists/import', body, headers);
}

async function buildWorkbookFromRowXml(rowXml) {
  const files = unzipSync(await writeExcelFile([HEADER]).toBuffer());
  const sheet = Buffer.from(`<worksheet><sheetData>${rowXml}</sheetData></worksheet>`);
  return Buffer.from(zipSync({ ...files, [SHEET_PATH]: sheet }, { level: 1 }));
}

const listPrices = ({ body }) => body.cells.map((cell) => cell.priceCents);

test('a CSV file answers its cells', async () => {
  const { body } = await importFile(
    `${HEADER}\r\nTrunk,1-5,90,110,130,"$1,160.50"\r\nTrunk,6+,MCE,,,\r\n`,
  );
  expect(body.warnings).toEqual([]);
  expect(body.cells.slice(3, 5)).toEqual([
    { panel: 'deck_lid', min: 1, max: 5, size: 'half', priceCents: 116050 },
    { panel: 'deck_lid', min: 6, max: null, size: 'dime', priceCents: null },
  ]);
});

test('semicolons are found under a title row and among decimal commas', async () => {
  const response = await importFile(
    `\uFEFFRates, 2027\n\n${HEADER.join(';')}\nHood;1-5;90,50;110,00;130,00;160,00`,
  );
  expect(listPrices(response)).toEqual([9050, 11000, 13000, 16000]);
});

test('a warning counts empty rows in its row number', async () => {
  const { body } = await importFile(`${HEADER}\nHood,1-5,1,2,3,4\n\n\nTonneau,1-5,1,2,3,4`);
  expect(body.warnings).toMatchObject([{ row: 5, column: 'A' }]);
});

test('importing saves nothing', async () => {
  const { body: before } = await owner.request('GET', '/price-lists');
  await importFile(`${HEADER}\nHood,1-5,1,2,3,4`);
  expect((await owner.request('GET', '/price-lists')).body).toEqual(before);
});

test('a formula result in a workbook is read to the cent', async () => {
  const workbook = await writeExcelFile([
    HEADER,
    ['Hood', '1-5', 90 * 1.1, 110, 130, 160],
  ]).toBuffer();
  expect(listPrices(await importFile(workbook))[0]).toBe(9900);
});

test('the sheets that were not read are named', async () => {
  const workbook = await writeExcelFile([
    { sheet: 'Notes', data: [['Effective in January']] },
    { sheet: 'Rates', data: [HEADER, ['Hood', '1-5', 1, 2, 3, 4]] },
  ]).toBuffer();
  expect((await importFile(workbook)).body.warnings).toMatchObject([
    { message: 'Sheet “Notes” was skipped. Only “Rates” was read.' },
  ]);
});

test.each(['csv', 'xlsx'])('an exported %s file imports to the same tables', async (format) => {
  const priceList = await fetchPriceList(owner, 'Standard hail');
  const hood = [{ min: 1, max: null, dime: 9055, nickel: null, quarter: 123456, half: 1 }];
  const hailTables = { ...priceList.prices.hailTables, hood };
  await postPriceChanges(owner, priceList, { hailTables });
  const { buffer } = await owner.request(
    'GET',
    `/price-lists/${priceList.id}/export?format=${format}`,
  );
  expect(buildHailTables((await importFile(buffer)).body.cells)).toEqual(hailTables);
});

test.each([
  ['a file over 1 MB', () => 'x'.repeat(1024 * 1024 + 1), '1 MB'],
  ['too many rows', () => 'x\n'.repeat(5001), '5,000 rows'],
  ['short rows under a wide header', () => 'x,'.repeat(200) + '\nx'.repeat(200), '20,000 cells'],
  ['too many columns', () => 'x,'.repeat(251), '250 columns'],
  [
    'a workbook that expands past the limit',
    () => buildWorkbookFromRowXml(' '.repeat(6_000_000)),
    '5 MB',
  ],
  [
    'a workbook with a value in its last cell',
    () => buildWorkbookFromRowXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    '5,000 rows',
  ],
])('%s is refused with its limit', async (_, buildFile, limit) => {
  expect(await importFile(await buildFile())).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining(limit) },
  });
});

test.each([
  ['an empty file', '', 'empty'],
  ['a file with no matrix', 'name,phone\nDana,555', 'No prices were found'],
  ['an unclosed quote', `${HEADER}\nHood,"1-5,90`, 'Row 2 has a stray quotation mark'],
  ['a truncated workbook', 'PK\x03\x04 truncated', 'not a readable Excel workbook'],
])('%s is refused with the cause', async (_, contents, cause) => {
  expect(await importFile(contents)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(cause) },
  });
});

test('a file under another field name is refused', async () => {
  expect((await importFile('x', 'sheet')).body.fields).toHaveProperty('file');
});

test('a request that is not multipart is refused', async () => {
  expect((await owner.request('POST', '/price-lists/import', {})).status).toBe(400);
});

test.each([
  ['an error', '<c r="D2" t="e"><f>Z9</f><v>#REF!</v></c>', '#REF!'],
  ['#N/A', '<c r="D2" t="e"><v>#N/A</v></c>', '#N/A'],
  ['a formula without its result', '<c r="D2"><f>C2*2</f><v></v></c>', '=C2*2'],
])('a workbook cell that holds %s is named in a warning', async (description, cellXml, text) => {
  const workbook = await writeExcelFile([HEADER, ['Hood', '1-5', 80, 1, 120, 140]]).toBuffer();
  const files = unzipSync(workbook);
  const sheetXml = Buffer.from(files[SHEET_PATH]).toString();
  files[SHEET_PATH] = Buffer.from(sheetXml.replace(/<c r="D2".*?<\/c>/, cellXml));

  const response = await importFile(Buffer.from(zipSync(files)));

  expect(listPrices(response)).toEqual([8000, null, 12000, 14000]);
  expect(response.body.warnings).toContainEqual({
    row: 2,
    column: 'D',
    message: expect.stringContaining(`“${text}” was read as no price`),
  });
});
