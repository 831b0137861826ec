import { pricesSchema } from '@dentwright/domain/priceLists/pricesSchema.js';
import { buildHailTables } from '@dentwright/domain/priceLists/sheets/hailTables.js';
import { parseHailSheet } from '@dentwright/domain/priceLists/sheets/parseHailSheet.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import fc from 'fast-check';

const parseRows = (...rows) => parseHailSheet(rows.map((row) => row.split('|')));

const SIZES = 'Dime|Nickel|Quarter|Half dollar';
const HEADER = `Panel|Dents|${SIZES}`;
const LOW = '90|110|130|160';
const HIGH = '140|170|205|MCE';
const WIDE_ROWS = [`Panel|${SIZES}|${SIZES}`, `Quarter|${LOW}|${HIGH}`];

const LAYOUTS = {
  'brackets in two cells': [
    'panel|min_dents|max_dents|dime|nickel|quarter|half_dollar',
    `quarter_panel|1|5|${LOW}`,
    `quarter_panel|6|15|${HIGH}`,
  ],
  'title and empty rows': [
    'Hail rates 2027-01-01',
    '',
    HEADER,
    `QTR PANELS|1-5|${LOW}`,
    '||',
    `Bedside|6 to 15|${HIGH}`,
  ],
  'a merged panel cell': [`|Dents||${SIZES}`, `Quarter|1|5|${LOW}`, `|6|15|${HIGH}`],
  'a section title': ['Quarter panel', `Dents|${SIZES}`, `1–5|${LOW}`, `6–15|${HIGH}`],
  'the panel in the header': [`Quarter|${SIZES}`, `6-15|${HIGH}`, `1-5|${LOW}`],
  'left and right rows': [
    HEADER,
    `LT Quarter|1-5|${LOW}`,
    `RT Quarter|1-5|${LOW}`,
    `RT Quarter|6-15|${HIGH}`,
  ],
  'a row per size': [
    'Panel|Size|1-5|6-15',
    'Quarter|Dime|90|140',
    '|Nickel|110|170',
    '|Quarter|130|205',
    '|Half|160|',
  ],
  'a row per price': [
    'Panel|Range|Size|Price',
    ...['D|90', 'N|110', 'Q|130', 'H|160'].map((cells) => `Quarter|1-5|${cells}`),
    ...['D|140', 'N|170', 'Q|205'].map((cells) => `Quarter|6-15|${cells}`),
  ],
  'merged brackets across the top': ['|1-5||||6-15', ...WIDE_ROWS],
  'centered brackets under severities': [
    'Severity||Light||||Moderate',
    '||1 TO 5 DENTS||||6 TO 15 DENTS',
    ...WIDE_ROWS,
  ],
  'two-cell brackets across the top': ['Dents|1|5|||6|15', ...WIDE_ROWS],
  'From and To rows across the top': ['From|1||||6', 'To|5||||15', ...WIDE_ROWS],
  'bracket and size in one heading': [
    'Panel|1-5 D|1-5 N|1-5 Q|1-5 H|6-15 D|6-15 N|6-15 Q|6-15 H',
    WIDE_ROWS[1],
  ],
  'sizes above brackets': [
    '|Dime||Nickel||Quarter||Half',
    `Panel${'|1-5|6-15'.repeat(4)}`,
    'Quarter|90|140|110|170|130|205|160|',
  ],
};

test.each(Object.entries(LAYOUTS))('reads a sheet with %s', (_, rows) => {
  const { cells, warnings } = parseRows(...rows);
  expect(warnings).toEqual([]);
  expect(buildHailTables(cells).quarter_panel).toEqual([
    { min: 1, max: 5, dime: 9000, nickel: 11000, quarter: 13000, half: 16000 },
    { min: 6, max: 15, dime: 14000, nickel: 17000, quarter: 20500, half: null },
  ]);
});

test.each(['Deck lid', 'TRUNK', 'lift gate', 'Decklid / Tailgate', 'Deck lid (trunk)'])(
  '%p is the deck lid',
  (name) => {
    expect(parseRows(HEADER, `${name}|1-5|${LOW}`).cells[0].panel).toBe('deck_lid');
  },
);

test.each([
  ['51+', 51, null],
  ['201 and up', 201, null],
  ['0-5', 1, 5],
  ['301-9999', 301, null],
  ['1', 1, 1],
])('the bracket %p is %p to %p', (text, min, max) => {
  expect(parseRows(HEADER, `Hood|${text}|${LOW}`).cells[0]).toMatchObject({ min, max });
});

const parseSecondRow = (row) => parseRows(HEADER, `Hood|1-5|${LOW}`, row);

test.each([
  ['$1,100.50', 110050],
  ['80,50', 8050],
  ['USD 80', 8000],
  ['MCE', null],
  ['mca', null],
  ['CR', null],
  ['N/A', null],
  ['$ -', null],
  ['', null],
])('the price %p is %p, with no warning', (text, priceCents) => {
  const { cells, warnings } = parseSecondRow(`Hood|6-15|1|2|3|${text}`);
  expect([cells.at(-1).priceCents, warnings]).toEqual([priceCents, []]);
});

test.each(['0', '1.100', 'ask', '-5', '2000000'])(
  'the price %p is read as no price, with a warning',
  (text) => {
    const { cells, warnings } = parseSecondRow(`Hood|6-15|1|2|3|${text}`);
    expect([cells.at(-1).priceCents, warnings]).toMatchObject([null, [{ row: 3, column: 'F' }]]);
  },
);

test.each([
  [`Roof (SUV)|1-5|${LOW}`, 'Row 3, column A: “Roof (SUV)” is not a panel we know'],
  [`Hood|many|${LOW}`, 'Row 3, column B: “many” is not a dent count'],
  [`Hood|5-15|${LOW}`, 'Row 3, column C: Hood 5–15 overlaps 1–5 in row 2'],
  [`Hood|15-6|${LOW}`, 'Row 3, column C: Hood 15–6 is not a range'],
  ['Hood|1-5|90|110|130|999', 'Row 3, column F: Hood 1–5 half already has $160.00 in row 2'],
  ['Aluminum adds 25%', 'Row 3, column A: “Aluminum adds 25%” is not part of the matrix'],
  ['Hood|6-15|900|$1|100|1200|1300', 'Row 3, column G: There are more prices than headings'],
])('the row %p is skipped and named', (row, message) => {
  const { cells, warnings } = parseSecondRow(row);
  expect(cells).toHaveLength(4);
  expect(warnings.at(-1).message).toContain(message);
});

test('a column with an unknown heading is named once', () => {
  const { warnings } = parseRows(
    `${HEADER}|Golf ball`,
    `Hood|1-5|${LOW}|200`,
    `Hood|6-15|${HIGH}|300`,
  );
  expect(warnings).toMatchObject([{ row: 1, column: 'G' }]);
});

test('rows under an unknown section are not given to the panel above', () => {
  const { cells } = parseRows('Hood', `Dents|${SIZES}`, `1-5|${LOW}`, 'Tonneau', `6-15|${HIGH}`);
  expect(cells).toHaveLength(4);
});

test('rows under a header that names an unknown panel are not given to the panel above', () => {
  const { cells } = parseRows(`Hood|${SIZES}`, `1-5|${LOW}`, `Tonneau|${SIZES}`, `6-15|${HIGH}`);
  expect(cells).toHaveLength(4);
});

test('a bracket that Excel turned into a date is recovered, with a warning', () => {
  const { cells, warnings } = parseSecondRow(`Hood|15-Jun|${HIGH}`);
  expect([cells.at(-1), warnings]).toMatchObject([{ min: 6, max: 15 }, [{ row: 3, column: 'B' }]]);
});

test('panels across the top are refused, not read as one panel and the quarter size', () => {
  expect(parseRows('Dents|Size|Hood|Roof|Quarter', '1-5|Dime|90|110|130')).toMatchObject({
    cells: [],
    warnings: [{ row: 1, column: 'C' }],
  });
});

test('warnings past the first hundred are counted', () => {
  const { warnings } = parseRows(HEADER, `Hood|1-5|${LOW}`, ...Array(150).fill('A note'));
  expect(warnings.at(-1).message).toBe('50 more problems follow, from row 103 on.');
});

test('any table gives cells that make a valid list', () => {
  const cellArbitrary = fc.constantFrom(
    ...`${HEADER}|Size|Price|Hood|1-5|3-9|9+|0|0-0|1|5|1200|MCE|?||`.split('|'),
  );
  const property = fc.property(fc.array(fc.array(cellArbitrary)), (table) => {
    const hailTables = buildHailTables(parseHailSheet(table).cells);
    expect(
      pricesSchema.safeParse({ ...STARTER_PRICES.hailByPanel, hailTables }).error,
    ).toBeUndefined();
  });
  fc.assert(property, { seed: 5, numRuns: 1000 });
});
